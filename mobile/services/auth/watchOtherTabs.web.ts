export function watchOtherTabs(key: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) onChange();
  });
}

/** Tells when another browser tab changes a stored value. A phone has no other tabs. */
export function watchOtherTabs(_key: string, _onChange: () => void): void {}

/** Only a browser tab has a title. */
export function usePageTitle(_title: string): void {}

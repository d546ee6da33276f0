/** Only a browser tab has a title. */
export function useTitleCount(_count: number): void {}

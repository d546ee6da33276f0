export const MESSAGING_CODES = [] as const;

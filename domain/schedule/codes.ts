export const SCHEDULE_CODES = [] as const;

import { HOUR_MS, MINUTE_MS } from '../time/instants';

export const MAX_TASKS = 200;
export const MAX_CALLS_A_DAY = 200;
/** Steps, comments or tasks on one call, and late entries on one day. */
export const MAX_RECORD_ENTRIES = 2_000;

export const MAX_ADDED_MINUTES = 240;
export const MIN_SIGNATURE_POINTS = 20;
export const MAX_SIGNATURE_BYTES = 512 * 1024;
export const MAX_SIGNATURE_SIDE = 2_048;

export const APPROXIMATE_BEYOND_METRES = 200;
/** A time further ahead of the server's clock than this cannot be right. */
export const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;
/** After this long with nothing recorded, the employee probably forgot to finish or to end. */
export const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;
export const OVERLONG_DAY_MINUTES = 16 * 60;

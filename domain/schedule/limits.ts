export const MAX_NOTES_LENGTH = 2_000;
export const MAX_EVERY_WEEKS = 52;
/** Assignments moved, cancelled or marked as seen in one step. */
export const MAX_PICKED = 500;
/** A month of 200 staff with five assignments a day. */
export const MAX_LISTED_ASSIGNMENTS = 31_000;
export const MAX_KNOWN_CLIENTS = 500;

/** How far ahead an employee looks. */
export const UPCOMING_DAYS = 14;
/** How far ahead their phone holds, so that the view stays full through four weeks with no signal. */
export const HELD_DAYS = UPCOMING_DAYS + 28;
export const LATE_AFTER_MINUTES = 15;

import type { Instant } from '../fields';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function shiftInstant(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

export function laterOf(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}

export function earlierOf(first: Instant, second: Instant): Instant {
  return first < second ? first : second;
}

/** Half up, and never negative. */
export function wholeMinutes(ms: number): number {
  return Math.max(0, Math.round(ms / MINUTE_MS));
}

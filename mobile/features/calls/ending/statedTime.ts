import type { Instant, LocalDate } from '@domain/fields';
import { instantOf, timeAt } from '@domain/time/calendar';
import { HOUR_MS, laterOf, MINUTE_MS, msBetween, shiftInstant } from '@domain/time/instants';
import { parseClockTime } from '@domain/time/typed';

export interface StopBounds {
  lastWorkAt: Instant;
  now: Instant;
  timeZone: string;
}

export type TimeFault = 'unreadable' | 'tooEarly' | 'future';
type StatedTime = { at: Instant } | { fault: TimeFault };

/** Reads "I stopped at…". A typed time has no seconds, so the minute of the last work means that very moment. */
export function statedTime(date: LocalDate, typed: string, { lastWorkAt, now, timeZone }: StopBounds): StatedTime {
  const time = parseClockTime(typed);
  if (!time) return { fault: 'unreadable' };
  const firstPass = instantOf(date, time, timeZone);
  // When the clocks go back, an hour comes twice.
  const secondPass = shiftInstant(firstPass, HOUR_MS);
  const passes = timeAt(secondPass, timeZone) === time ? [firstPass, secondPass] : [firstPass];
  const at = passes.find((pass) => msBetween(pass, lastWorkAt) < MINUTE_MS);
  if (!at) return { fault: 'tooEarly' };
  return at > now ? { fault: 'future' } : { at: laterOf(at, lastWorkAt) };
}

import type { Instant } from '@domain/fields';
import { addDays, instantOf, type DateRange } from '@domain/time/calendar';
import type { Sql } from '../db/database';
import { selectDays, type DayQuery } from '../workdays/workStore';

export function boundsOf({ from, to }: DateRange, timeZone: string): { start: Instant; end: Instant } {
  return { start: instantOf(from, '00:00', timeZone), end: instantOf(addDays(to, 1), '00:00', timeZone) };
}

/**
 * The days that start in a period or run into it. It filters on instants, not dates, so that with a person named the
 * index of ends serves it and older history is never read.
 */
export function selectDaysTouching(sql: Sql, period: DateRange, timeZone: string): DayQuery {
  const { start, end } = boundsOf(period, timeZone);
  return selectDays(sql).where('runs_until', '>=', start).where('start_at', '<', end);
}

import type { Instant, LocalDate } from '../fields';
import { earlierOf, laterOf, msBetween, wholeMinutes } from '../time/instants';
import type { Workday } from '../work/records';
import { callTotals, type CallTotals } from './callTotals';
import { dayFlags, type DayFlag } from './dayFlags';

export interface CountedDay extends CallTotals {
  day: Workday;
  /** Its span, less `overlapMinutes`. A day that is not closed has none. */
  minutes?: number;
  /** Minutes that a day which started earlier already counts. */
  overlapMinutes: number;
  flags: DayFlag[];
}

/** Counts one person's days, given one by one in the order they started. */
export function createDayCounter(today: LocalDate): (day: Workday) => CountedDay {
  let countedUntil: Instant = '';
  return (day) => {
    const { startAt, endAt } = day;
    const overlapMinutes =
      endAt && countedUntil > startAt ? wholeMinutes(msBetween(startAt, earlierOf(countedUntil, endAt))) : 0;
    countedUntil = laterOf(countedUntil, endAt ?? '');
    return {
      day,
      minutes: endAt ? day.totalMinutes - overlapMinutes : undefined,
      overlapMinutes,
      flags: dayFlags(day, today, overlapMinutes),
      ...callTotals(day.calls),
    };
  };
}

const byStart = (a: Workday, b: Workday): number => msBetween(b.startAt, a.startAt) || (a.id < b.id ? -1 : 1);

/** One person's days, earliest first. */
export function countDays(days: readonly Workday[], today: LocalDate): CountedDay[] {
  return [...days].sort(byStart).map(createDayCounter(today));
}

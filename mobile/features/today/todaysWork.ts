import type { Instant, LocalDate } from '@domain/fields';
import { dateAt } from '@domain/time/calendar';
import { msBetween } from '@domain/time/instants';
import { lastWorkOnDay } from '@domain/work/activity';
import { isOpen } from '@domain/work/callFacts';
import { FORGOTTEN_AFTER_MS } from '@domain/work/limits';
import type { CallStatus, ServiceCall, Workday } from '@domain/work/records';

const URGENCY: Record<CallStatus, number> = { in_progress: 0, awaiting_signoff: 1, paused: 2, validated: 3, closed: 3 };

export interface TodaysWork {
  /** Days that began or ended today and are over, latest first. */
  endedDays: Workday[];
  /** Those days' calls, the active day's, and any that is still open. What needs the employee comes first. */
  calls: ServiceCall[];
}

export function todaysWork(days: readonly Workday[], today: LocalDate, timeZone: string): TodaysWork {
  const isShown = (day: Workday): boolean => !day.endAt || day.date === today || dateAt(day.endAt, timeZone) === today;
  return {
    endedDays: days.filter((day) => day.endAt && isShown(day)).sort((a, b) => msBetween(a.startAt, b.startAt)),
    calls: days
      .flatMap((day) => (isShown(day) ? day.calls : day.calls.filter(isOpen)))
      .sort((a, b) => URGENCY[a.status] - URGENCY[b.status] || msBetween(a.steps[0].at, b.steps[0].at)),
  };
}

/** An earlier date's day in which nothing has happened for hours, unlike a night shift that is still going on. */
export function isLeftOpen(day: Workday, now: Instant, timeZone: string): boolean {
  return day.date < dateAt(now, timeZone) && msBetween(lastWorkOnDay(day), now) >= FORGOTTEN_AFTER_MS;
}

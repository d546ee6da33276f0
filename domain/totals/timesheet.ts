import type { Instant, LocalDate } from '../fields';
import { weekOf, type DateRange } from '../time/calendar';
import type { Workday } from '../work/records';
import { callTotals, type CallTotals } from './callTotals';
import { countDays, type CountedDay } from './countedDays';

/** The answer of `GET /me/history`. */
export interface HistoryPage {
  /** The period's days, and earlier ones that run into it: their minutes may overlap. */
  workdays: Workday[];
  /** The date of the person's first workday. */
  firstDate?: LocalDate;
  readAt: Instant;
}

export interface Totals extends CallTotals {
  /** Of closed days only. */
  minutes: number;
  /** Earliest first. */
  days: CountedDay[];
}

export interface DateTotals extends Totals {
  date: LocalDate;
}

export interface WeekTotals extends Totals {
  /** Monday to Sunday. */
  week: DateRange;
  /** The part of the week that lies in the period, which is all that these totals cover. */
  covered: DateRange;
  dates: DateTotals[];
}

export interface Timesheet extends Totals {
  /** Weeks, and their dates, latest first. Those with no workday are left out. */
  weeks: WeekTotals[];
}

export function totalsOf(days: CountedDay[]): Totals {
  return {
    days,
    minutes: days.reduce((sum, { minutes = 0 }) => sum + minutes, 0),
    ...callTotals(days.flatMap(({ day }) => day.calls)),
  };
}

function groupedLatestFirst(days: CountedDay[], dateOf: (day: Workday) => LocalDate): [LocalDate, CountedDay[]][] {
  const groups = new Map<LocalDate, CountedDay[]>();
  for (const counted of days) {
    const date = dateOf(counted.day);
    groups.set(date, [...(groups.get(date) ?? []), counted]);
  }
  return [...groups].reverse();
}

/** One person's hours in a period. A workday belongs, whole, to the date on which it started. */
export function timesheetOf(workdays: readonly Workday[], period: DateRange, today: LocalDate): Timesheet {
  const days = countDays(workdays, today).filter(({ day }) => day.date >= period.from && day.date <= period.to);
  const weeks = groupedLatestFirst(days, (day) => weekOf(day.date).from).map(([monday, ofWeek]): WeekTotals => {
    const week = weekOf(monday);
    return {
      ...totalsOf(ofWeek),
      week,
      covered: {
        from: week.from < period.from ? period.from : week.from,
        to: week.to > period.to ? period.to : week.to,
      },
      dates: groupedLatestFirst(ofWeek, (day) => day.date).map(([date, ofDate]) => ({ date, ...totalsOf(ofDate) })),
    };
  });
  return { ...totalsOf(days), weeks };
}

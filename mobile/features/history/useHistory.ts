import type { DateRange } from '@domain/time/calendar';
import { timesheetOf, type HistoryPage, type Timesheet } from '@domain/totals/timesheet';
import type { Workday } from '@domain/work/records';
import { findDay } from '@domain/work/rules/rule';
import { useToday } from '@/features/sync/useCompanyTime';
import { useServerRead, type ServerRead } from '@/features/sync/useServerRead';
import { useWork } from '@/features/sync/useWork';

/** The phone's own days hold the waiting ops, so they win, except one that the server has since joined to another. */
function withPhoneDays(loaded: readonly Workday[], onPhone: readonly Workday[]): Workday[] {
  const own = onPhone.filter((day) => (findDay(loaded, day.id) ?? day).id === day.id);
  return [...loaded.filter((day) => !findDay(own, day.id)), ...own];
}

export interface History {
  sheet: Timesheet;
  read: ServerRead<HistoryPage>;
  /** As far as this phone knows, in any period. */
  hasWorked: boolean;
}

export function useHistory(period: DateRange): History {
  const today = useToday();
  const work = useWork();
  const read = useServerRead<HistoryPage>({
    name: `history/${period.from}/${period.to}`,
    topics: ['work'],
    fetch: (api) => api.get('/me/history', { ...period }),
  });
  const days = withPhoneDays(read.data?.workdays ?? [], work.days);
  return {
    sheet: timesheetOf(days, period, today),
    read: { ...read, refresh: () => Promise.all([read.refresh(), work.read.refresh()]) },
    hasWorked: days.length > 0 || read.data?.firstDate !== undefined,
  };
}

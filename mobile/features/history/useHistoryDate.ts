import { useLocalSearchParams } from 'expo-router';
import type { LocalDate } from '@domain/fields';
import type { CountedDay } from '@domain/totals/countedDays';
import { useToday } from '@/features/sync/useCompanyTime';
import { dateOr, periodOf, type PeriodKind } from './period';
import { useHistory, type History } from './useHistory';

/** The date in the address, from the same read as the list that led here, so that it opens offline. */
export function useHistoryDate(): { date: LocalDate; period: PeriodKind; days: CountedDay[]; read: History['read'] } {
  const params = useLocalSearchParams<{ date: string; period?: string }>();
  const date = dateOr(useToday(), params.date);
  const period = params.period === 'month' ? 'month' : 'week';
  const { sheet, read } = useHistory(periodOf(period, date));
  return { date, period, days: sheet.days.filter(({ day }) => day.date === date), read };
}

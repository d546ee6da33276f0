import { useTranslation } from 'react-i18next';
import type { Instant, LocalDate } from '@domain/fields';
import { formatMinutes } from '@domain/time/format';
import type { CallTotals } from '@domain/totals/callTotals';
import type { Workday } from '@domain/work/records';
import { useCompanyTime } from '@/features/sync/useCompanyTime';

export interface DayWords {
  /** The time alone on `date`, and with its own date on any other. */
  moment(instant: Instant, date: LocalDate): string;
  span(day: Pick<Workday, 'startAt' | 'endAt'>, date: LocalDate): string;
  calls(totals: CallTotals): string;
}

export function useDayWords(): DayWords {
  const { t } = useTranslation();
  const clock = useCompanyTime();

  function moment(instant: Instant, date: LocalDate): string {
    const own = clock.dateOf(instant);
    if (own === date) return clock.time(instant);
    return `${clock.date(own, own.slice(0, 4) === date.slice(0, 4) ? 'short' : 'numeric')} ${clock.time(instant)}`;
  }

  return {
    moment,
    span: ({ startAt, endAt }, date) =>
      endAt
        ? `${moment(startAt, date)} – ${moment(endAt, date)}`
        : t('history.started', { time: moment(startAt, date) }),
    calls: ({ callCount, notDoneCount, validatedMinutes, unsignedMinutes }) =>
      [
        callCount > 0 ? t('history.calls', { count: callCount }) : t('history.noCalls'),
        validatedMinutes > 0 && t('history.validated', { time: formatMinutes(validatedMinutes) }),
        unsignedMinutes > 0 && t('history.unsigned', { time: formatMinutes(unsignedMinutes) }),
        notDoneCount > 0 && t('history.notDone', { count: notDoneCount }),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@domain/time/format';
import type { DayFlag } from '@domain/totals/dayFlags';
import type { Totals } from '@domain/totals/timesheet';
import { StatusPill } from '@/components/StatusPill';

/** A date's hours, or why it has none that are final. */
export function HoursPill({ totals: { days, minutes } }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const has = (flag: DayFlag): boolean => days.some(({ flags }) => flags.includes(flag));
  const time = formatMinutes(minutes);
  const withClosedDays = (state: string): string => (minutes > 0 ? `${time} · ${state}` : state);
  if (has('not_closed')) return <StatusPill tone="warning" label={withClosedDays(t('history.flags.not_closed'))} />;
  if (has('in_progress')) return <StatusPill tone="success" label={withClosedDays(t('history.inProgress'))} />;
  if (has('end_awaited')) return <StatusPill tone="warning" label={t('history.provisional', { time })} />;
  return <StatusPill tone="info" label={time} />;
}

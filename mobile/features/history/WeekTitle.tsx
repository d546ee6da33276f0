import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@domain/time/format';
import type { WeekTotals } from '@domain/totals/timesheet';
import { SectionTitle } from '@/components/SectionTitle';
import { useCompanyTime, useToday } from '@/features/sync/useCompanyTime';
import { rangeLabel } from './period';

/** In a month, whose first and last weeks may be cut short. */
export function WeekTitle({ totals: { week, covered, minutes } }: { totals: WeekTotals }): ReactElement {
  const { t } = useTranslation();
  const range = rangeLabel(covered, useToday(), useCompanyTime().language);
  const isWhole = covered.from === week.from && covered.to === week.to;
  return <SectionTitle title={isWhole ? range : t('history.partOfWeek', { range })} right={formatMinutes(minutes)} />;
}

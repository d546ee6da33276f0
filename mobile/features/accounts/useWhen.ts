import { useTranslation } from 'react-i18next';
import type { Instant } from '@domain/fields';
import { useCompanyTime } from '@/features/sync/useCompanyTime';

/** "4 November at 08:00", on the company's clocks. */
export function useWhen(): (instant: Instant) => string {
  const { t } = useTranslation();
  const { date, dateOf, time } = useCompanyTime();
  return (instant) => t('accounts.when', { date: date(dateOf(instant), 'dayAndMonth'), time: time(instant) });
}

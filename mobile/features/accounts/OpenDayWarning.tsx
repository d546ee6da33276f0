import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@domain/time/calendar';
import type { Workday } from '@domain/work/records';
import { Banner } from '@/components/Banner';
import { useAccount } from '@/features/sync/useAccount';
import { useToday } from '@/features/sync/useCompanyTime';
import { useWhen } from './useWhen';

const DAYS_SEARCHED = 92;

/** Asks the server each time: a stored "no open day" would be a false comfort. */
export function OpenDayWarning({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useAccount();
  const today = useToday();
  const when = useWhen();
  const { data, isError } = useQuery({
    queryKey: ['open-day', userId],
    gcTime: 0,
    queryFn: () =>
      api.get<{ workdays: Workday[] }>('/workdays', { userId, from: addDays(today, -DAYS_SEARCHED), to: today }),
  });
  if (isError) return <Banner tone="warning" text={t('accounts.dayUnknown')} />;
  if (!data) return <Banner tone="neutral" text={t('accounts.dayChecking')} />;
  const open = data.workdays.find((day) => day.status === 'active');
  if (!open) return null;
  return (
    <Banner
      tone="warning"
      text={t('accounts.dayOpen')}
      detail={t('accounts.dayOpenDetail', { when: when(open.startAt) })}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Workday } from '@domain/work/records';
import { Banner } from '@/components/Banner';
import { useCompanyTime } from '@/features/sync/useCompanyTime';

interface LeftOpenBannerProps {
  day: Workday;
  action?: { label: string; onPress(): void };
}

export function LeftOpenBanner({ day, action }: LeftOpenBannerProps): ReactElement {
  const { t } = useTranslation();
  const { date } = useCompanyTime();
  return (
    <Banner
      tone="warning"
      text={t('today.leftOpen', { date: date(day.date, 'weekdayAndMonth') })}
      detail={t('today.leftOpenDetail')}
      action={action}
    />
  );
}

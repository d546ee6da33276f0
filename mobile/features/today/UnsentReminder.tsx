import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useQueueCount } from '@/features/sync/useQueue';
import { isWaitingChange, type QueueEntry } from '@/services/sync/queueEntry';

const hasFailed = (entry: QueueEntry): boolean => isWaitingChange(entry) && entry.attempts > 0;

/** After the day has ended. A closed app sends nothing, so the employee must know to open it again. */
export function UnsentReminder(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isStuck = useQueueCount(isOnline ? hasFailed : isWaitingChange) > 0;
  return isStuck ? (
    <Banner icon="cloud-upload-outline" text={t('today.unsent')} detail={t('today.unsentDetail')} />
  ) : null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useAccount } from '@/features/sync/useAccount';
import { ThreadPane } from './thread/ThreadPane';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return (
    <Screen
      title={t('shell.tabs.messages')}
      subtitle={t('messaging.management')}
      banner={<SyncBanner />}
      scroll={false}
      padded={false}
    >
      <ThreadPane threadId={userId} emptyText={t('messaging.emptyOwn')} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { signOut } from '@/features/auth/signOut';
import { saved } from '@/features/sync/errorText';
import { useQueueCount } from '@/features/sync/useQueue';
import { isWaitingChange } from '@/services/sync/queueEntry';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const waiting = useQueueCount(isWaitingChange);
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function confirm(): Promise<void> {
    close();
    await saved(signOut());
  }

  return (
    <>
      <Button variant="danger" icon="log-out-outline" label={t('profile.signOut')} onPress={() => setAsking(true)} />
      <Dialog
        visible={isAsking}
        icon="log-out-outline"
        title={t('profile.signOutTitle')}
        message={t('profile.signOutText')}
        actions={[
          { label: t('profile.signOut'), variant: 'danger', onPress: confirm },
          { label: t('common.cancel'), onPress: close },
        ]}
        onClose={close}
      >
        {waiting > 0 && (
          <Banner tone="warning" text={t('profile.waiting', { count: waiting })} detail={t('profile.waitingDetail')} />
        )}
      </Dialog>
    </>
  );
}

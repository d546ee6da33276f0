import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@domain/accounts/user';
import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { StillAssigned } from '@/features/schedule/StillAssigned';
import { useAccount } from '@/features/sync/useAccount';
import { OpenDayWarning } from './OpenDayWarning';
import { useIsInFront } from './useIsInFront';
import { useWhen } from './useWhen';

interface DisableDialogProps {
  person: User;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function DisableDialog({ person, onConfirm, onClose }: DisableDialogProps): ReactElement {
  const { t } = useTranslation();
  const isInFront = useIsInFront();
  const { userId, stale } = useAccount();
  const when = useWhen();
  const { id, displayName: name, lastSyncAt } = person;
  // A sync announces no change of account, so the list's last sync may be old.
  useEffect(() => stale.emit('accounts'), [stale]);

  return (
    <Dialog
      visible={isInFront}
      icon="ban-outline"
      tone="error"
      title={t('accounts.disableTitle', { name })}
      message={t(id === userId ? 'accounts.disableSelfText' : 'accounts.disableText')}
      actions={[
        { label: t('accounts.disableConfirm'), variant: 'danger', onPress: onConfirm },
        { label: t('common.cancel'), onPress: onClose },
      ]}
      onClose={onClose}
    >
      <OpenDayWarning userId={id} />
      {id !== userId && (
        <Banner
          icon="sync-outline"
          text={lastSyncAt ? t('accounts.lastSync', { when: when(lastSyncAt) }) : t('accounts.neverSynced')}
          detail={lastSyncAt && t('accounts.lastSyncDetail')}
        />
      )}
      <StillAssigned userId={id} />
    </Dialog>
  );
}

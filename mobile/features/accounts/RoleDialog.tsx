import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role, User } from '@domain/accounts/user';
import { Dialog } from '@/components/Dialog';
import { StillAssigned } from '@/features/schedule/StillAssigned';
import { OpenDayWarning } from './OpenDayWarning';
import { useIsInFront } from './useIsInFront';

interface RoleDialogProps {
  person: User;
  role: Role;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function RoleDialog({ person, role, onConfirm, onClose }: RoleDialogProps): ReactElement {
  const { t } = useTranslation();
  const isInFront = useIsInFront();
  const change = role === 'admin' ? 'promote' : 'demote';
  return (
    <Dialog
      visible={isInFront}
      icon="key-outline"
      title={t(`accounts.${change}Title`, { name: person.displayName })}
      message={t(`accounts.${change}Text`)}
      actions={[
        { label: t('accounts.changeRole'), onPress: onConfirm },
        { label: t('common.cancel'), onPress: onClose },
      ]}
      onClose={onClose}
    >
      {role === 'admin' && (
        <>
          <OpenDayWarning userId={person.id} />
          <StillAssigned userId={person.id} />
        </>
      )}
    </Dialog>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLastAdmin } from '@domain/accounts/rules';
import type { User } from '@domain/accounts/user';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconRow } from '@/components/IconRow';
import { showToast } from '@/components/showToast';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { DisableDialog } from './DisableDialog';

/** Disables an account, or enables it again. */
export function AccessControls({ person, people }: { person: User; people: User[] }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);

  async function setActive(active: boolean): Promise<void> {
    if (!(await saved(account.record([{ kind: 'user.update', payload: { userId: person.id, active } }])))) return;
    setAsking(false);
    const done = t(active ? 'accounts.nowEnabled' : 'accounts.nowDisabled', { name: person.displayName });
    showToast({ tone: 'success', text: isOnline ? done : t('accounts.savedOffline') });
  }

  if (isLastAdmin(people, person.id)) return <IconRow icon="lock-closed-outline" text={t('accounts.onlyAdmin')} />;
  if (!person.active) {
    return (
      <>
        <Banner tone="warning" text={t('accounts.isDisabled')} detail={t('accounts.isDisabledDetail')} />
        <Button variant="outline" label={t('accounts.enable')} onPress={() => setActive(true)} />
      </>
    );
  }
  return (
    <>
      <Button variant="danger" icon="ban-outline" label={t('accounts.disable')} onPress={() => setAsking(true)} />
      {isAsking && (
        <DisableDialog person={person} onConfirm={() => setActive(false)} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccountOp } from '@domain/accounts/ops';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ReadFallback } from '@/features/sync/ReadFallback';
import { useQueueEntries } from '@/features/sync/useQueue';
import { AccountForm } from './AccountForm';
import { usePeople } from './usePeople';

/** The form of one account, or of a new one. `refusedOpId` fills it in with a change that the server rejected. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, refusedOpId } = useLocalSearchParams<{ id: string; refusedOpId?: string }>();
  const { people, read } = usePeople();
  const refused = useQueueEntries()
    .map((entry) => entry.op)
    .filter(isAccountOp)
    .find((op) => op.id === refusedOpId);
  const person = people.find((each) => each.id === id);

  if (person || id === 'new') return <AccountForm key={id} people={people} person={person} refused={refused} />;
  return (
    <Screen title={t('accounts.account')} backTo="/admin-profile/accounts">
      {read.data ? <EmptyState icon="person-outline" text={t('errors.not_found')} /> : <ReadFallback read={read} />}
    </Screen>
  );
}

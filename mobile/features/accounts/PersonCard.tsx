import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@domain/accounts/user';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { useAccount } from '@/features/sync/useAccount';

export function PersonCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { id, displayName: name, email, role, active } = person;
  const adminPill = role === 'admin' && <StatusPill tone="info" label={t('accounts.roles.admin')} />;
  return (
    <Card rows>
      <ListRow
        strong
        leading={<Avatar name={name} />}
        label={id === userId ? t('accounts.you', { name }) : name}
        detail={email}
        trailing={active ? adminPill : <StatusPill label={t('accounts.disabled')} />}
        onPress={() => router.push(`/admin-profile/accounts/${id}`)}
      />
    </Card>
  );
}

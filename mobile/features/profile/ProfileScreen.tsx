import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { StatusPill } from '@/components/StatusPill';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { Preferences } from './Preferences';
import { SignOutButton } from './SignOutButton';
import { useOwnAccount } from './useOwnAccount';

export function ProfileScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { user, refresh } = useOwnAccount();
  if (!user) return null;

  return (
    <Screen title={t('shell.tabs.profile')} banner={<SyncBanner />} onRefresh={refresh}>
      <Card rows>
        <ListRow
          strong
          leading={<Avatar name={user.displayName} />}
          label={user.displayName}
          detail={user.email}
          trailing={<StatusPill tone="info" label={t(`accounts.roles.${user.role}`)} />}
        />
        {user.role === 'admin' && (
          <ListRow
            icon="people-outline"
            label={t('accounts.title')}
            detail={t('profile.accountsDetail')}
            onPress={() => router.push('/admin-profile/accounts')}
          />
        )}
      </Card>
      <Preferences user={user} />
      <SectionTitle title={t('profile.location')} />
      <Card>
        <IconRow icon="location-outline" tone="second" text={t(`profile.locationLines.${user.role}.when`)} />
        <IconRow icon="eye-outline" tone="second" text={t(`profile.locationLines.${user.role}.who`)} />
        <IconRow icon="hand-left-outline" tone="second" text={t(`profile.locationLines.${user.role}.refusal`)} />
      </Card>
      <SignOutButton />
      <AppText variant="caption" tone="quiet" center>
        {t('profile.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}

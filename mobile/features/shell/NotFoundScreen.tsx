import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.notFoundTitle')}>
      <EmptyState
        icon="compass-outline"
        text={t('shell.notFoundText')}
        action={{ label: t('shell.goHome'), variant: 'primary', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

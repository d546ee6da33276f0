import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from '@/hooks/useSinglePress';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry?: PressHandler;
  offline?: boolean;
  /** The cause, when it is known. */
  text?: string;
}

export function ErrorState({ onRetry, offline, text }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'warning' : 'error'}
      title={t(offline ? 'common.offlineTitle' : 'common.errorTitle')}
      text={text ?? t(offline ? 'common.offlineText' : 'common.errorText')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

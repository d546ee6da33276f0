import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceCall } from '@domain/work/records';
import { Button } from '@/components/Button';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';
import { attachedCallDraft } from './thread/useAttachedCall';

/** Opens the employee's thread with this call attached to the next message. */
export function MessageAboutCallButton({ call }: { call: ServiceCall }): ReactElement | null {
  const { t } = useTranslation();
  const { drafts, userId } = useAccount();
  if (call.userId !== userId) return null;

  function open(): void {
    void saved(drafts.set(attachedCallDraft(userId), { id: call.id, clientName: call.clientName }));
    router.dismissTo('/messages');
  }

  return <Button variant="outline" icon="chatbubble-outline" label={t('messaging.messageManagement')} onPress={open} />;
}

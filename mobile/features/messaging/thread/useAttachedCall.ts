import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { AttachedCall } from '@domain/messaging/records';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';

export const attachedCallDraft = (threadId: string): string => `message-call/${threadId}`;

/** The call that the next message is about. Another screen sets it, so it is read each time this one comes to the front. */
export function useAttachedCall(threadId: string): { call?: AttachedCall; detach(): void } {
  const { drafts } = useAccount();
  const [call, setCall] = useState<AttachedCall>();
  useFocusEffect(useCallback(() => setCall(drafts.get(attachedCallDraft(threadId))), [drafts, threadId]));
  return {
    call,
    detach() {
      setCall(undefined);
      void saved(drafts.clear(attachedCallDraft(threadId)));
    },
  };
}

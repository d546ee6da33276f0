import { isBlank } from '@domain/text';
import type { Account } from '@/services/sync/account';

export interface CommentDraft {
  /** Made with the draft, so that a second tap or a kill cannot add the comment twice. */
  commentId: string;
  text: string;
}

const PARTS = ['comment', 'stop', 'review', 'signOff', 'unsigned', 'close'] as const;

export const callDraft = (callId: string, part: (typeof PARTS)[number]): string => `call/${callId}/${part}`;

export function unsentComment({ drafts }: Account, callId: string): CommentDraft | undefined {
  const draft = drafts.get<CommentDraft>(callDraft(callId, 'comment'));
  return draft && !isBlank(draft.text) ? draft : undefined;
}

/** Adds what is in the comment box. Finishing, validating and closing do this first, so that it cannot be left behind. */
export async function sendComment(account: Account, callId: string): Promise<void> {
  const draft = unsentComment(account, callId);
  if (!draft) return;
  await account.work.addComment(callId, draft.commentId, draft.text);
  const isUntouched = unsentComment(account, callId)?.commentId === draft.commentId;
  if (isUntouched) await account.drafts.clear(callDraft(callId, 'comment'));
}

/** Validates or closes a call, and then forgets all that was typed for it. */
export async function endCall(account: Account, callId: string, end?: () => Promise<void>): Promise<void> {
  await sendComment(account, callId);
  await end?.();
  // The call is recorded. A draft that outlives it is removed at the next start.
  await account.drafts.clear(...PARTS.map((part) => callDraft(callId, part))).catch(() => undefined);
}

export function hasDrafts({ drafts }: Account, callId: string): boolean {
  return PARTS.some((part) => drafts.get(callDraft(callId, part)) !== undefined);
}

import type { Thread } from '@domain/messaging/records';
import { otherSide, READ_SEQ, readPosition, UNREAD } from '@domain/messaging/threadRules';
import { rejected, type PayloadOf, type Refusal } from '@domain/ops';
import type { WriteScope } from '../sync/opHandler';
import { sentAfter } from './messageStore';
import { reminderTime } from './reminders';
import { loadThread, saveThread } from './threadStore';

export async function readThread(
  { sql, actor, emit }: WriteScope,
  { threadId, seq }: PayloadOf<'thread.read'>,
): Promise<Thread | Refusal> {
  const side = actor.role;
  if (side !== 'admin' && actor.id !== threadId) return rejected('forbidden');
  const before = await loadThread(sql, threadId);
  if (!before) return rejected('not_found');
  const position = readPosition(before, side, seq);
  if (position === before[READ_SEQ[side]]) return before;

  const { count, since } = await sentAfter(sql, threadId, otherSide(side), position);
  const thread = { ...before, [READ_SEQ[side]]: position, [UNREAD[side]]: count };
  const hasReadAny = count < before[UNREAD[side]];
  await saveThread(sql, thread, hasReadAny ? { side, at: since ? reminderTime(since) : null } : undefined);
  emit({ type: 'thread', thread });
  return thread;
}

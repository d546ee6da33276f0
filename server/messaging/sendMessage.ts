import { randomUUID } from 'node:crypto';
import type { Role } from '@domain/accounts/user';
import type { Instant } from '@domain/fields';
import type { AttachedCall, Message } from '@domain/messaging/records';
import { otherSide, UNREAD, withMessage } from '@domain/messaging/threadRules';
import { rejected, type PayloadOf, type Refusal } from '@domain/ops';
import { earlierOf, laterOf } from '@domain/time/instants';
import type { UserRow } from '../accounts/tables';
import type { Sql } from '../db/database';
import type { WriteScope } from '../sync/opHandler';
import { loadCall } from '../workdays/workStore';
import { findSent, insertMessage } from './messageStore';
import { reminderTime } from './reminders';
import { loadThread, saveThread } from './threadStore';

/** What somebody wrote before being made an admin is still an employee's message. */
function sideOf(actor: UserRow, threadId: string, writtenAt: Instant): Role {
  return actor.id === threadId && writtenAt <= (actor.employee_until ?? '') ? 'employee' : actor.role;
}

/** A call that is unknown, or is not that employee's, is left off: the words still arrive. */
async function attachedCall(sql: Sql, threadId: string, callId: string): Promise<AttachedCall | undefined> {
  const call = await loadCall(sql, callId);
  return call?.userId === threadId ? { id: call.id, clientName: call.clientName } : undefined;
}

/** The one handler of the socket and /sync. A `clientTempId` seen before gives its first message again. */
export async function sendMessage(
  { sql, actor, now, emit }: WriteScope,
  { threadId, text, clientTempId, callId }: PayloadOf<'message.send'>,
  writtenAt: Instant,
): Promise<Message | Refusal> {
  const earlierOr = async (refusal: Refusal): Promise<Message | Refusal> =>
    (await findSent(sql, actor.id, clientTempId)) ?? refusal;

  if (actor.role !== 'admin' && actor.id !== threadId) return earlierOr(rejected('forbidden'));
  const before = await loadThread(sql, threadId);
  if (!before) return rejected('not_found');
  const senderRole = sideOf(actor, threadId, writtenAt);
  if (senderRole === 'admin' && !before.open) return earlierOr(rejected('thread_closed'));

  const createdAt = laterOf(now, before.lastMessageAt ?? now);
  const message: Message = {
    id: randomUUID(),
    threadId,
    seq: before.lastSeq + 1,
    senderId: actor.id,
    senderRole,
    senderName: actor.display_name,
    text,
    createdAt,
    writtenAt: earlierOf(writtenAt, createdAt),
    clientTempId,
    call: callId ? await attachedCall(sql, threadId, callId) : undefined,
  };
  if (!(await insertMessage(sql, message))) return earlierOr(rejected('invalid_op'));

  const thread = withMessage(before, message);
  const side = otherSide(senderRole);
  await saveThread(sql, thread, before[UNREAD[side]] === 0 ? { side, at: reminderTime(createdAt) } : undefined);
  emit({ type: 'thread', thread, message });
  return message;
}

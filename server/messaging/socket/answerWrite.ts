import { randomUUID } from 'node:crypto';
import { CodedError } from '@domain/errorCodes';
import type { ServerFrame } from '@domain/messaging/wire';
import { parseOp, type OpOf, type Refusal } from '@domain/ops';
import type { UserRow } from '../../accounts/tables';
import { findUserRow } from '../../accounts/users';
import type { ServerContext } from '../../context';
import type { WriteScope } from '../../sync/opHandler';
import { logVerdicts } from '../../sync/opLog';
import { writeAs } from '../../sync/write';
import { readThread } from '../readThread';
import { sendMessage } from '../sendMessage';
import { unreadFrame } from './forwardEvent';
import { accountFault } from './sessions';

type SocketOp = OpOf<'message.send' | 'thread.read'>;
export type Frame = Record<string, unknown>;

export const tempIdOf = ({ clientTempId }: Frame): string | undefined =>
  typeof clientTempId === 'string' ? clientTempId : undefined;

async function apply(op: SocketOp, scope: WriteScope, clientTempId?: string): Promise<ServerFrame | Refusal> {
  if (op.kind === 'message.send') {
    const message = await sendMessage(scope, op.payload, op.createdAt);
    return 'status' in message ? message : { type: 'message.ack', clientTempId: message.clientTempId, id: message.id };
  }
  const thread = await readThread(scope, op.payload);
  if ('status' in thread) return thread;
  return clientTempId ? { type: 'thread.ack', clientTempId } : unreadFrame(thread);
}

/** Runs a frame as the op of the same name, and answers once it is on disk. Throws if the account may not go on. */
export async function answerWrite(context: ServerContext, opener: UserRow, frame: Frame): Promise<ServerFrame> {
  const clientTempId = tempIdOf(frame);
  const refuse = ({ code }: Refusal): ServerFrame => ({ type: 'error', code, clientTempId, refused: true });
  const createdAt = frame.writtenAt ?? context.now();
  const parsed = parseOp({ id: randomUUID(), kind: frame.type, payload: frame, createdAt });
  if ('refusal' in parsed) return refuse(parsed.refusal);
  const op = parsed.op as SocketOp;

  return writeAs(context, opener, async (scope) => {
    const actor = await findUserRow(scope.sql, 'id', opener.id);
    const fault = accountFault(opener, actor);
    if (fault || !actor) throw new CodedError(fault ?? 'unauthorized');
    const answer = await apply(op, { ...scope, actor }, clientTempId);
    if (!('status' in answer)) return answer;
    await logVerdicts(scope, [[op, answer]]);
    return refuse(answer);
  });
}

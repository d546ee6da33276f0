import { copyTempId, type messagingPayloads } from '@domain/messaging/ops';
import { conflict, OK, rejected } from '@domain/ops';
import type { OpHandlers } from '../sync/opHandler';
import { readThread } from './readThread';
import { sendMessage } from './sendMessage';

export const messagingOpHandlers: OpHandlers<keyof typeof messagingPayloads> = {
  async 'message.send'({ payload, createdAt }, scope) {
    const outcome = await sendMessage(scope, payload, createdAt);
    return 'status' in outcome ? outcome : OK;
  },

  async 'message.broadcast'({ payload: { threadIds, text, clientTempId }, createdAt }, scope) {
    if (scope.actor.role !== 'admin') return rejected('forbidden');
    let skipped = 0;
    for (const threadId of threadIds) {
      const copy = { threadId, text, clientTempId: copyTempId(clientTempId, threadId) };
      if ('status' in (await sendMessage(scope, copy, createdAt))) skipped += 1;
    }
    if (skipped === threadIds.length) return rejected('thread_closed');
    return skipped > 0 ? conflict('recipients_skipped') : OK;
  },

  async 'thread.read'({ payload }, scope) {
    const outcome = await readThread(scope, payload);
    return 'status' in outcome ? outcome : OK;
  },
};

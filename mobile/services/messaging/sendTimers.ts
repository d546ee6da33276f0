import { ANSWER_WITHIN_MS } from '../socket/socketClient';
import type { Account } from '../sync/account';
import { isUnanswered } from '../sync/queueEntry';
import type { SendStatus } from './outgoing';

/** Times each unanswered message from the moment it had a chance to leave. A failed one still goes by itself. */
export interface SendTimers {
  statusOf(opId: string): SendStatus;
  /** Call it when the queue or the connection changes. */
  review(isConnected: boolean): void;
  restart(opId: string): void;
}

export function createSendTimers({ queue, sender, device }: Account, onFailed: () => void): SendTimers {
  const tries = new Map<string, { status: SendStatus; cancel(): void }>();

  function restart(opId: string): void {
    tries.get(opId)?.cancel();
    const cancel = device.after(ANSWER_WITHIN_MS, () => {
      tries.set(opId, { status: 'failed', cancel });
      onFailed();
    });
    tries.set(opId, { status: 'sending', cancel });
  }

  return {
    statusOf: (opId) => tries.get(opId)?.status ?? 'waiting',
    review(isConnected) {
      const unsent = queue.entries().filter((entry) => isUnanswered(entry) && entry.op.kind.startsWith('message.'));
      const timedIds = new Set(isConnected ? unsent.map((entry) => entry.op.id) : []);
      for (const [opId, { cancel }] of tries) if (!timedIds.has(opId) && tries.delete(opId)) cancel();
      if (sender.isReachable()) timedIds.forEach((opId) => tries.has(opId) || restart(opId));
    },
    restart,
  };
}

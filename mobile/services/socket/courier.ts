import type { ClientFrame } from '@domain/messaging/wire';
import { OK, rejected, type Op, type Verdict } from '@domain/ops';
import type { Account } from '../sync/account';
import { isUnanswered } from '../sync/queueEntry';
import type { Courier } from '../sync/sender';
import { ANSWER_WITHIN_MS, type SocketClient } from './socketClient';

/** A longer backlog goes quicker as one request to /sync than frame by frame. */
const MAX_BACKLOG = 5;

function frameOf(op: Op): (ClientFrame & { clientTempId: string }) | undefined {
  if (op.kind === 'message.send') return { type: op.kind, ...op.payload, writtenAt: op.createdAt };
  if (op.kind === 'thread.read') return { type: op.kind, ...op.payload, clientTempId: op.id };
  return undefined;
}

/** Carries messages and read positions over the socket. Without an answer it leaves them to /sync. */
export function createCourier({ queue, device }: Account, socket: SocketClient, onAck: (op: Op) => void): Courier {
  return (op) => {
    const sent = frameOf(op);
    if (!sent || !socket.isReady() || queue.entries().filter(isUnanswered).length > MAX_BACKLOG) return undefined;
    return new Promise((resolve) => {
      function settle(verdict?: Verdict): void {
        stops.forEach((stop) => stop());
        resolve(verdict);
      }
      const stops = [
        device.after(ANSWER_WITHIN_MS, socket.drop),
        socket.readiness.subscribe(() => settle()),
        socket.frames.subscribe((frame) => {
          if (!('clientTempId' in frame) || frame.clientTempId !== sent.clientTempId) return;
          if (frame.type === 'error') return settle(frame.refused ? rejected(frame.code) : undefined);
          onAck(op);
          settle(OK);
        }),
      ];
      socket.send(sent);
    });
  };
}

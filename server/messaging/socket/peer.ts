import type { WebSocket } from '@fastify/websocket';
import type { ErrorCode } from '@domain/errorCodes';
import type { ServerFrame } from '@domain/messaging/wire';
import type { Topic } from '@domain/wire';
import type { UserRow } from '../../accounts/tables';
import { CLOSE_WITHIN_MS, GATHER_CHANGES_MS, MAX_BUFFERED_BYTES, MAX_SILENT_ROUNDS } from './limits';

const POLICY_VIOLATION = 1008;

/** The sending side of one socket. */
export interface Peer {
  session?: { actor: UserRow; expiresAtMs: number };
  isOpen(): boolean;
  send(frame: ServerFrame): void;
  /** For a frame written out once for many sockets. */
  sendJson(json: string): void;
  noteChange(topic: Topic): void;
  /** Says why, then closes. */
  dismiss(code: ErrorCode): void;
  close(status: number): void;
  /** Pings, and cuts off a link that has stopped answering. */
  probe(): void;
}

export function createPeer(socket: WebSocket): Peer {
  const changedTopics = new Set<Topic>();
  let silentRounds = 0;
  const isOpen = (): boolean => socket.readyState === socket.OPEN;
  const hasRoom = (): boolean => socket.bufferedAmount <= MAX_BUFFERED_BYTES;

  socket.on('pong', () => (silentRounds = 0));
  // Answered here and not by the library, so that pongs nobody reads are bounded too.
  socket.on('ping', (data) => (hasRoom() ? socket.pong(data) : socket.terminate()));

  function sendJson(json: string): void {
    if (!isOpen()) return;
    if (hasRoom()) socket.send(json);
    else socket.terminate();
  }
  const send = (frame: ServerFrame): void => sendJson(JSON.stringify(frame));

  function sendChanges(): void {
    changedTopics.forEach((topic) => send({ type: 'changed', topic }));
    changedTopics.clear();
  }

  function close(status: number): void {
    if (!isOpen()) return;
    socket.close(status);
    setTimeout(() => socket.terminate(), CLOSE_WITHIN_MS).unref();
  }

  return {
    isOpen,
    send,
    sendJson,
    noteChange(topic) {
      if (changedTopics.size === 0) setTimeout(sendChanges, GATHER_CHANGES_MS).unref();
      changedTopics.add(topic);
    },
    dismiss(code) {
      send({ type: 'error', code });
      close(POLICY_VIOLATION);
    },
    close,
    probe() {
      silentRounds += 1;
      if (silentRounds > MAX_SILENT_ROUNDS) socket.terminate();
      else socket.ping();
    },
  };
}

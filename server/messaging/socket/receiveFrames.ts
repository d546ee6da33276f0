import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '@domain/time/instants';
import type { Frame } from './answerWrite';
import { MAX_FRAMES_A_SECOND, MAX_WAITING_FRAMES } from './limits';
import type { Peer } from './peer';

function parseFrame(json: string): Frame {
  try {
    return Object(JSON.parse(json)) as Frame;
  } catch {
    return {};
  }
}

/** Hands a socket's frames to `answer` one at a time, in order. `answer` never rejects. */
export function receiveFrames(socket: WebSocket, peer: Peer, answer: (frame: Frame) => Promise<void>): void {
  let second = { startMs: 0, frames: 0 };
  let waiting = 0;
  let earlierFrames = Promise.resolve();

  socket.on('message', (data) => {
    if (!peer.isOpen()) return;
    const nowMs = performance.now();
    if (nowMs - second.startMs >= SECOND_MS) second = { startMs: nowMs, frames: 0 };
    if (++second.frames > MAX_FRAMES_A_SECOND) return peer.dismiss('too_many_requests');

    if (++waiting === MAX_WAITING_FRAMES) socket.pause();
    earlierFrames = earlierFrames.then(async () => {
      await answer(parseFrame(data.toString()));
      if (--waiting === 0 && socket.isPaused) socket.resume();
    });
  });
}

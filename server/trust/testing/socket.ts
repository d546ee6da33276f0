import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export const PATIENCE = { timeout: 30_000, interval: 5 };

export interface Frame {
  type: string;
  [field: string]: unknown;
}

/** A socket that has sent its token, if it has one, and has been answered or closed. */
export async function openSocket(url: string, accessToken?: string) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/ws`);
  const frames: Frame[] = [];
  let closeCode: number | undefined;
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  const send = (frame: unknown) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  const ofType = (type: string) => frames.filter((frame) => frame.type === type);
  const next = (type: string) => vi.waitUntil(() => ofType(type)[0], PATIENCE);
  if (accessToken) {
    send({ type: 'auth', accessToken });
    await vi.waitUntil(() => frames.length > 0 || closeCode, PATIENCE);
  }
  return {
    frames,
    send,
    ofType,
    next,
    isOpen: () => closeCode === undefined,
    closed: () => vi.waitUntil(() => closeCode, PATIENCE),
    /** Resolves once the server has dealt with every frame sent so far, or has closed. */
    async settled() {
      const pongs = ofType('pong').length;
      send({ type: 'ping' });
      await vi.waitUntil(() => ofType('pong').length > pongs || closeCode, PATIENCE);
    },
    end: () => socket.terminate(),
  };
}

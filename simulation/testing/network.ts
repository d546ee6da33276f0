import type { AxiosAdapter } from 'axios';
import type { Connect } from '@/services/socket/link';
import type { World } from './world';

const LOGIN_PAGE = { status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Hotel Wi-Fi</h1>' };
const BAD_GATEWAY = { status: 502, headers: { 'content-type': 'text/html' }, data: 'Bad gateway' };
const HTTP_FAULTS = ['dropped request', 'dropped reply', 'duplicate', '5xx', 'login page'];

export const settle = async (turns = 2) => {
  for (let turn = 0; turn < turns; turn++) await new Promise(setImmediate);
};

/** Nothing travels by itself: each request, reply and frame waits here until the run delivers it, in any order. */
export function createNetwork(world: World) {
  const { chance } = world;
  const inTransit: (() => unknown)[] = [];
  const draw = (faults: string[]) => (chance.odds(world.faultRate) ? world.count(chance.pick(faults)) : undefined);

  async function serve({ method, url, params, headers, data }) {
    const reply = await world.server.app.inject({
      method,
      url,
      query: JSON.parse(JSON.stringify(params ?? {})),
      headers: headers.toJSON(),
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
    });
    if (reply.statusCode >= 500) world.problems.push(`${url} answered ${reply.statusCode}`);
    if (reply.statusCode === 401) world.count('expired token');
    await world.afterRequest?.();
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  }

  const adapterFor =
    (line: { isAlive(): boolean; hasSignal(): boolean }): AxiosAdapter =>
    (config) =>
      new Promise((resolve, reject) => {
        const sentAt = world.nowMs;
        const answer = (reply?: object) => {
          if (!line.isAlive()) return;
          if (reply && world.nowMs - sentAt <= config.timeout) resolve({ ...reply, config });
          else reject(new Error('Network error'));
        };
        if (!line.hasSignal()) return answer();
        inTransit.push(async () => {
          const fault = draw(HTTP_FAULTS);
          if (fault === 'dropped request') return answer();
          if (fault === 'login page') return answer(LOGIN_PAGE);
          if (fault === 'duplicate') inTransit.push(() => serve(config));
          const reply = await serve(config);
          if (fault === 'dropped reply') return answer();
          inTransit.push(() => answer(fault === '5xx' ? BAD_GATEWAY : reply));
        });
      });

  const connectFor =
    (line: { isAlive(): boolean; hasSignal(): boolean }): Connect =>
    ({ onOpen, onText, onClose }) => {
      let socket;
      let isOpen = true;
      const frames: (() => unknown)[] = [];
      const cut = () => {
        socket?.terminate();
        if (isOpen && line.isAlive()) onClose();
        isOpen = false;
      };
      // Frames of one link keep their order. A fault ends the link, and what was on it is lost.
      const carry = (arrive: () => unknown) => {
        frames.push(arrive);
        inTransit.push(async () => {
          const next = frames.shift();
          if (!isOpen || !line.isAlive() || !line.hasSignal() || draw(['cut socket'])) return cut();
          await next();
          await settle(4);
        });
      };
      carry(async () => {
        socket = await world.server.sockets.injectWS('/ws');
        socket.on('message', (text) => carry(() => onText(String(text))));
        socket.on('close', () => carry(cut));
        socket.on('error', () => carry(cut));
        onOpen();
      });
      return {
        send: (text) => carry(() => socket.send(text)),
        close() {
          isOpen = false;
          socket?.terminate();
        },
      };
    };

  return {
    adapterFor,
    connectFor,
    isIdle: () => inTransit.length === 0,
    async deliver(most: number) {
      for (let count = 0; count < most && inTransit.length > 0; count++) {
        const place = chance.odds(world.faultRate) ? chance.below(inTransit.length) : 0;
        if (place > 0) world.count('delay');
        await inTransit.splice(place, 1)[0]();
        await settle(1);
      }
    },
  };
}

import { WebSocket } from 'ws';

/** A bare socket to the test's own server, which keeps every frame. */
export async function openSocket(company) {
  const socket = new WebSocket(`${company.url.replace('http', 'ws')}/ws`);
  const frames = [];
  const taken = new Set();
  const waiters = new Set<() => void>();
  socket.on('message', (data) => {
    frames.push(JSON.parse(data.toString()));
    waiters.forEach((look) => look());
  });
  socket.on('error', () => undefined);
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await new Promise((resolve) => socket.on('open', resolve));

  /** The first frame of that type that was not returned before. */
  const next = (type: string) =>
    new Promise((resolve) => {
      const look = () => {
        const frame = frames.find((candidate) => candidate.type === type && !taken.has(candidate));
        if (!frame) return;
        taken.add(frame);
        waiters.delete(look);
        resolve(frame);
      };
      waiters.add(look);
      look();
    });
  const send = (type: string, fields = {}) => socket.send(JSON.stringify({ type, ...fields }));

  return {
    socket,
    frames,
    closed,
    next,
    send,
    /** Once it resolves, every frame that the server sent before has arrived. */
    settle() {
      send('ping');
      return next('pong');
    },
  };
}

export async function socketOf(company, person) {
  const link = await openSocket(company);
  link.send('auth', { accessToken: await person.token() });
  await link.next('ready');
  return link;
}

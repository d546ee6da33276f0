import { withMessage } from '@domain/messaging/threadRules';
import { ApiError } from '../../api/api';
import { openAccount } from '../../sync/account';
import { createFakeDevice } from '../../sync/testing/fakeDevice';
import { openMessaging } from '../openMessaging';

const AT = '2027-01-06T08:00:00.000Z';
export const AMINA = { id: '00000000-0000-4000-8000-000000000001', displayName: 'Amina Sample', role: 'employee' };
const EMPTY = { lastSeq: 0, employeeReadSeq: 0, adminsReadSeq: 0, unreadForEmployee: 0, unreadForAdmins: 0 };

export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The real queue and client on a fake socket, which says only what the test makes it say. */
export async function scriptedPhone() {
  const device = createFakeDevice(AT);
  const server = {
    epoch: 'first',
    messages: [],
    /** What /sync does with ops. */
    sync: 'answers' as 'answers' | 'hangs' | 'fails',
    threadAt: (seq = Infinity) =>
      server.messages.slice(0, seq).reduce(withMessage, { id: AMINA.id, employeeName: 'Amina', open: true, ...EMPTY }),
    store({ text, clientTempId = text, senderRole = 'employee' }) {
      const seq = server.messages.length + 1;
      const senderId = senderRole === 'employee' ? AMINA.id : 'claire';
      const message = {
        id: `m${seq}`,
        threadId: AMINA.id,
        seq,
        senderId,
        senderRole,
        text,
        clientTempId,
        createdAt: AT,
      };
      if (!server.messages.some((held) => held.clientTempId === clientTempId)) server.messages.push(message);
      return message;
    },
    /** Stores an admin's reply, and returns the frames that tell of it. */
    reply(text: string) {
      const message = server.store({ text, senderRole: 'admin' });
      return [
        { type: 'message.new', message },
        { type: 'thread.unread', thread: server.threadAt() },
      ];
    },
  };
  const requests = [];
  const api = {
    accessToken: async (refused) => (refused ? `${refused}+` : 'token'),
    async get(path, { after, before = Infinity, limit = 50 } = {}) {
      requests.push({ path, after });
      const { epoch, messages } = server;
      if (path === '/threads') return { epoch, threads: [server.threadAt()] };
      const page =
        after === undefined ? messages.slice(0, before - 1).slice(-limit) : messages.slice(after, after + limit);
      return { epoch, messages: page };
    },
    async post(_path, { ops }) {
      if (server.sync === 'fails') throw new ApiError('no_connection');
      if (server.sync === 'hangs' && ops.length > 0) await new Promise((resolve) => device.after(30_000, resolve));
      ops.forEach((op) => op.kind === 'message.send' && server.store(op.payload));
      const results = ops.map(({ id }) => ({ id, status: 'ok' }));
      return {
        results,
        epoch: server.epoch,
        timeZone: 'Europe/Paris',
        serverTime: new Date(device.wallMs()).toISOString(),
      };
    },
  };

  const links = [];
  function connect(events) {
    const link = { ...events, sent: [], isClosed: false };
    links.push(link);
    return { send: (text) => link.sent.push(JSON.parse(text)), close: () => (link.isClosed = true) };
  }
  const account = await openAccount(AMINA, api, device);
  const messaging = openMessaging(account, AMINA, connect);
  messaging.start();
  await settle();

  async function hear(...frames) {
    frames.forEach((frame) => links.at(-1).onText(JSON.stringify(frame)));
    await settle();
  }

  return {
    server,
    requests,
    links,
    account,
    messaging,
    hear,
    view: () => messaging.thread(AMINA.id),
    texts: () =>
      [...messaging.thread(AMINA.id).messages, ...messaging.thread(AMINA.id).outgoing].map(({ text }) => text),
    async accept() {
      links.at(-1).onOpen();
      await settle();
      await hear({ type: 'ready', epoch: server.epoch });
    },
    async send(text: string) {
      await messaging.send(AMINA.id, text);
      await settle();
    },
    async pass(seconds: number) {
      for (let passed = 0; passed < seconds; passed++) {
        device.pass(1000);
        await settle();
      }
    },
  };
}

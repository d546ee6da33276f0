import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { startCompany } from '../testing/company';
import { MAX_FRAME_BYTES, MAX_FRAMES_A_SECOND, MAX_SOCKETS_A_PERSON, ROUND_MS } from './socket/limits';
import { openSocket, socketOf } from './testing/openSocket';

let company, amina, luis, claire;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  company = await startCompany();
  amina = await company.addPerson('employee', 'Amina Sample');
  luis = await company.addPerson('employee', 'Luis Sample');
  claire = await company.addPerson('admin', 'Claire Sample');
});
afterEach(async () => {
  await company.stop();
  vi.useRealTimers();
});

const stored = async (person) => (await claire.get(`/threads/${person.id}/messages`)).body.messages;
const setAccount = (person, columns) =>
  company.server.context.database.write('company', (sql) =>
    sql.updateTable('users').set(columns).where('id', '=', person.id).execute(),
  );
const publishChange = (topic, person) =>
  company.server.context.events.publish({ type: 'changed', topic, userId: person.id });

describe('messages', () => {
  test('a message is acknowledged, delivered and counted', async () => {
    const [phone, desk] = await Promise.all([socketOf(company, amina), socketOf(company, claire)]);
    phone.send('message.send', { threadId: amina.id, text: 'Key missing at the client', clientTempId: 't1' });
    const { id } = await phone.next('message.ack');
    expect((await desk.next('message.new')).message).toMatchObject({ id, seq: 1, senderName: 'Amina Sample' });
    expect(await desk.next('thread.unread')).toMatchObject({ threadId: amina.id, unreadForAdmins: 1 });
    desk.send('thread.read', { threadId: amina.id, seq: 1 });
    await phone.next('thread.unread');
    expect(await phone.next('thread.unread')).toMatchObject({ unreadForEmployee: 0, unreadForAdmins: 0 });
  });

  test('one clientTempId is one message, over two sockets and /sync at once', async () => {
    const phones = await Promise.all([socketOf(company, amina), socketOf(company, amina)]);
    const payload = { threadId: amina.id, text: 'Once', clientTempId: 't1' };
    phones.forEach((phone) => phone.send('message.send', payload));
    expect((await amina.send('message.send', payload)).status).toBe('ok');
    const acks = await Promise.all(phones.map((phone) => phone.next('message.ack')));
    const messages = await stored(amina);
    expect(messages).toHaveLength(1);
    expect(acks.map((ack) => ack.id)).toEqual([messages[0].id, messages[0].id]);
  });

  test('frames sent without waiting keep their order', async () => {
    const phone = await openSocket(company);
    phone.send('auth', { accessToken: await amina.token() });
    const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}`);
    texts.forEach((text) => phone.send('message.send', { threadId: amina.id, text, clientTempId: text }));
    await phone.settle();
    expect((await stored(amina)).map((message) => message.text)).toEqual(texts);
  });

  test('no frame of one employee’s thread reaches another employee', async () => {
    const [phone, other, desk, stranger] = await Promise.all([
      ...[amina, luis, claire].map((person) => socketOf(company, person)),
      openSocket(company),
    ]);
    publishChange('work', amina);
    phone.send('message.send', { threadId: amina.id, text: 'Private', clientTempId: 'a' });
    await phone.next('message.ack');
    await claire.send('message.send', { threadId: amina.id, text: 'Reply', clientTempId: 'b' });
    await claire.send('message.broadcast', { threadIds: [amina.id], text: 'Notice', clientTempId: 'c' });
    await amina.send('thread.read', { threadId: amina.id, seq: 3 });
    await desk.next('changed');
    await Promise.all([other.settle(), desk.settle()]);
    expect(desk.frames.filter((frame) => frame.type === 'message.new')).toHaveLength(3);
    expect(other.frames.map((frame) => frame.type)).toEqual(['ready', 'pong']);
    expect(stranger.frames).toEqual([]);
  });

  test.each([
    ['forbidden', () => ({ threadId: luis.id, text: 'Hello' })],
    ['message_blank', () => ({ threadId: amina.id, text: ' \n\u200b' })],
    ['message_too_long', () => ({ threadId: amina.id, text: 'a'.repeat(2001) })],
    ['invalid_op', () => ({ threadId: 7, text: 'Hello' })],
  ])('a message refused as %s leaves the socket open', async (code, fields) => {
    const phone = await socketOf(company, amina);
    phone.send('message.send', { ...fields(), clientTempId: 't1' });
    expect(await phone.next('error')).toMatchObject({ code, clientTempId: 't1' });
    await phone.settle();
    expect((await claire.get('/threads')).body.threads).toEqual([]);
  });
});

test('a burst of changes is one frame a topic', async () => {
  const phone = await socketOf(company, amina);
  ['work', 'schedule', 'work', 'work'].forEach((topic) => publishChange(topic, amina));
  await phone.next('changed');
  await phone.settle();
  expect(phone.frames.flatMap((frame) => frame.topic ?? [])).toEqual(['work', 'schedule']);
});

describe('sessions', () => {
  test.each([
    ['ping', {}],
    ['auth', { accessToken: 'wrong' }],
  ])('%s without a good token closes the socket', async (type, fields) => {
    const link = await openSocket(company);
    link.send(type, fields);
    await link.closed;
    expect(link.frames).toEqual([{ type: 'error', code: 'unauthorized' }]);
  });

  test.each([
    [{ active: 0 }, 'account_disabled'],
    [{ role: 'employee' }, 'unauthorized'],
  ])('an account changed to %o loses its sockets', async (columns, code) => {
    const desk = await socketOf(company, claire);
    await setAccount(claire, columns);
    publishChange('accounts', claire);
    await desk.closed;
    expect(desk.frames.at(-1)).toEqual({ type: 'error', code });
  });

  test('a disabled account cannot write, even before its socket is told', async () => {
    const phone = await socketOf(company, amina);
    await setAccount(amina, { active: 0 });
    phone.send('message.send', { threadId: amina.id, text: 'Hello', clientTempId: 't1' });
    await phone.closed;
    expect(await stored(amina)).toEqual([]);
  });

  test('a token near its end is asked for again, and a socket that gives none is closed', async () => {
    const [renewing, idle] = await Promise.all([socketOf(company, amina), socketOf(company, luis)]);
    company.advance(14.5);
    vi.advanceTimersByTime(ROUND_MS);
    await renewing.next('auth.expiring');
    renewing.send('auth', { accessToken: await amina.token() });
    await renewing.next('ready');
    company.advance(1);
    vi.advanceTimersByTime(ROUND_MS);
    await idle.closed;
    expect(idle.frames.at(-1)).toEqual({ type: 'error', code: 'unauthorized' });
    expect(await renewing.settle()).toEqual({ type: 'pong' });
  });

  test('an open socket cannot become somebody else’s', async () => {
    const desk = await socketOf(company, claire);
    desk.send('auth', { accessToken: await amina.token() });
    expect((await desk.next('error')).code).toBe('unauthorized');
  });
});

describe('limits', () => {
  test.each(['not json', 'null', '[]', '{"type":"user.create"}'])('%s is a bad request', async (text) => {
    const phone = await socketOf(company, amina);
    phone.socket.send(text);
    expect((await phone.next('error')).code).toBe('bad_request');
  });

  test('an oversized frame closes the socket', async () => {
    const phone = await socketOf(company, amina);
    phone.send('message.send', { threadId: amina.id, text: 'a'.repeat(MAX_FRAME_BYTES), clientTempId: 't1' });
    await phone.closed;
    expect(await stored(amina)).toEqual([]);
  });

  test('a flood closes the socket', async () => {
    const phone = await socketOf(company, amina);
    for (let sent = 0; sent < 10 * MAX_FRAMES_A_SECOND; sent++) phone.send('ping');
    expect((await phone.next('error')).code).toBe('too_many_requests');
    await phone.closed;
  });

  test('one socket too many for a person is refused', async () => {
    await Promise.all(Array.from({ length: MAX_SOCKETS_A_PERSON }, () => socketOf(company, amina)));
    const extra = await openSocket(company);
    extra.send('auth', { accessToken: await amina.token() });
    expect((await extra.next('error')).code).toBe('too_many_requests');
  });

  test('a stalled reader is cut off instead of buffered for', async () => {
    const desk = await socketOf(company, claire);
    desk.socket.pause();
    const published = 20_000;
    const event = { type: 'thread', thread: { id: amina.id }, message: { text: 'a'.repeat(2000) } };
    for (let count = 0; count < published; count++) company.server.context.events.publish(event);
    desk.socket.resume();
    await desk.closed;
    expect(desk.frames.length).toBeLessThan(published);
  });
});

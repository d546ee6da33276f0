import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startCompany } from '../testing/company';

let company, amina, luis, admin, workdayId, callId;

beforeEach(async () => {
  company = await startCompany({ startAt: '2026-11-02T17:00:00Z' });
  amina = await company.addPerson('employee', 'Amina Sample');
  luis = await company.addPerson('employee', 'Luis Sample');
  admin = await company.addPerson('admin', 'Claire Sample');
  [workdayId, callId] = [randomUUID(), randomUUID()];
});
afterEach(() => company.stop());

const at = (time) => `2026-11-02T${time}:00.000Z`;
const verdicts = (results) => results.map(({ status, code }) => (code ? `${status} ${code}` : status));
const storedDay = async () => (await amina.get(`/workdays/${workdayId}`)).body;
const dayWithCall = () => [
  company.op('workday.start', { workdayId }, at('07:00')),
  company.op('call.start', { workdayId, callId, clientName: ' Cabinet Morel ' }, at('08:00')),
];
const comment = (text) => company.op('comment.add', { commentId: randomUUID(), callId, text });

test('a whole day is stored once, however often and however many at a time it is sent', async () => {
  const signatureUrl = await amina.uploadSignature(callId);
  const ops = [
    ...dayWithCall(),
    comment('Tap leaks'),
    company.op('call.finish', { callId }, at('08:50')),
    company.op('call.validate', { callId, rating: 4, signatureUrl, strokePoints: 25 }, at('08:55')),
    company.op('workday.end', { workdayId }, at('14:00')),
  ];
  const answers = await Promise.all([amina.sync(...ops, ...ops), amina.sync(...ops), amina.sync(...ops)]);
  expect(new Set(answers.flatMap(verdicts))).toEqual(new Set(['ok']));
  expect(answers[1].map((result) => result.id)).toEqual(ops.map((op) => op.id));
  expect(await storedDay()).toMatchObject({
    totalMinutes: 420,
    lateWork: false,
    calls: [
      { clientName: 'Cabinet Morel', status: 'validated', computedMinutes: 50, comments: [{ text: 'Tap leaks' }] },
    ],
  });
});

test('an op sent again gets its first answer, though it would now apply', async () => {
  const [start, call] = dayWithCall();
  const [first] = await amina.sync(call);
  expect(first).toMatchObject({ status: 'rejected', code: 'unknown_workday' });
  expect((await amina.sync(start, call))[1]).toEqual(first);
});

test('a malformed op is rejected by itself, with its cause, and is kept for admins', async () => {
  const [start, call] = dayWithCall();
  const nameless = company.op('call.start', { workdayId, callId, clientName: '  ' });
  const undated = { ...start, id: randomUUID(), createdAt: 'yesterday' };
  const results = await amina.sync(null, { id: 'x' }, company.op('constructor', {}), undated, start, nameless, call);
  expect(verdicts(results)).toEqual([
    'rejected invalid_op',
    'rejected invalid_op',
    'rejected unknown_op',
    'rejected invalid_op',
    'ok',
    'rejected client_name_required',
    'ok',
  ]);
  expect(results[3].message).toContain('createdAt');
  const kept = await company.server.context.database.sql.selectFrom('op_incidents').selectAll().execute();
  expect(JSON.parse(kept.find((row) => row.op_id === nameless.id).payload)).toEqual(nameless.payload);
});

test('ids borrowed from a colleague reach nothing, and admins record no work', async () => {
  const ops = dayWithCall();
  await amina.sync(...ops);
  const before = await storedDay();
  const ownDay = { workdayId: randomUUID() };
  const results = await luis.sync(
    ...ops,
    company.op('workday.start', { ...ownDay, endedWorkdayId: workdayId }),
    company.op('call.start', { ...ownDay, callId, clientName: 'Taken over' }),
    comment('Not mine'),
    company.op('workday.end', { workdayId, noOpenCallSeen: true }),
  );
  expect(verdicts(results).filter((verdict) => verdict !== 'rejected forbidden')).toEqual(['ok']);
  expect(await admin.send('workday.start', { workdayId: randomUUID() })).toMatchObject({ code: 'forbidden' });
  expect(await storedDay()).toEqual(before);

  for (const path of [
    `/workdays/${workdayId}`,
    `/calls/${callId}`,
    `/workdays?from=2026-11-01&to=2026-11-30&userId=${amina.id}`,
  ]) {
    expect([(await luis.get(path)).status, (await admin.get(path)).status]).toEqual([403, 200]);
  }
});

test('a joined day answers to both its ids, in later requests too', async () => {
  await amina.send('workday.start', { workdayId }, at('07:00'));
  const alias = randomUUID();
  expect(await amina.send('workday.start', { workdayId: alias }, at('07:05'))).toMatchObject({ code: 'day_joined' });
  await amina.send('call.start', { workdayId: alias, callId, clientName: 'Garage Perrin' });
  expect((await amina.get(`/workdays/${alias}`)).body).toMatchObject({ id: workdayId, calls: [{ id: callId }] });
});

test('a start finds a stored day that began long after it', async () => {
  await amina.send('workday.start', { workdayId: randomUUID() }, at('07:00'));
  const late = await amina.send('workday.start', { workdayId }, '2026-10-01T07:00:00.000Z');
  expect(late).toMatchObject({ status: 'conflict', code: 'day_arrived_late' });
});

test('when an op’s id cannot be recorded, its effect is undone too, and other people’s writes stand', async () => {
  const { database } = company.server.context;
  const trap = sql.raw(`create unique index one_op_each on ops (user_id)`);
  await trap.execute(database.sql);
  const [failed, other] = await Promise.all([
    amina.post('/sync', { ops: dayWithCall() }),
    luis.send('workday.start', { workdayId: randomUUID() }),
  ]);
  expect([failed.status, failed.body.code, other.status]).toEqual([500, 'server_error', 'ok']);
  expect((await amina.get(`/workdays/${workdayId}`)).status).toBe(404);
});

test('a phone that knows another epoch is told the new one, and nothing applies', async () => {
  const { body } = await amina.post('/sync', { ops: dayWithCall(), epoch: 'before-the-restore' });
  expect(body).toMatchObject({ results: [], epoch: company.server.context.settings.epoch, timeZone: 'Europe/Paris' });
  expect((await amina.get(`/workdays/${workdayId}`)).status).toBe(404);
});

test('the phone’s snapshot keeps an old day while it has an open call, and suggests its client', async () => {
  await amina.sync(...dayWithCall(), company.op('workday.end', { workdayId, noOpenCallSeen: true }));
  company.advance(10 * 24 * 60);
  const recentClients = [{ clientName: 'Cabinet Morel' }];
  expect((await amina.get('/me/work')).body).toMatchObject({ workdays: [{ id: workdayId }], recentClients });
  await amina.send('call.close', { callId, reason: 'client_absent' });
  expect((await amina.get('/me/work')).body).toEqual({ workdays: [], recentClients });
});

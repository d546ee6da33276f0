import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startCompany } from '../testing/company';

let company;
let claire;
let amina;
beforeEach(async () => {
  company = await startCompany({ startAt: '2026-11-04T12:00:00.000Z' });
  claire = await company.addPerson('admin', 'Claire Martin');
  amina = await company.addPerson('employee', 'Amina Diallo', { email: 'amina@example.com' });
});
afterEach(() => company.stop());

const newcomer = (more = {}) => ({
  userId: randomUUID(),
  displayName: 'Luis Ferreira',
  email: 'luis@example.com',
  role: 'employee',
  ...more,
});
const update = (person, change) => company.op('user.update', { userId: person.id, ...change });
const outcomes = async (sender, ...ops) => (await sender.sync(...ops)).map(({ status, code }) => code ?? status);
const post = (path, body) => company.request('POST', path, body);

async function askForCode(email) {
  expect((await post('/auth/request', { email })).status).toBe(204);
  return company.announced.at(-1).slice(-6);
}
const signIn = async (email) => (await post('/auth/verify', { email, code: await askForCode(email) })).body;

test('a new account is cleaned, announced, and can sign in', async () => {
  const events = [];
  company.server.context.events.subscribe((event) => events.push(event));
  const luis = newcomer({ displayName: '  Luis   Ferreira ', email: ' Luis@Example.com ' });
  expect((await claire.send('user.create', luis)).status).toBe('ok');
  expect(events).toContainEqual({ type: 'changed', topic: 'accounts', userId: luis.userId });
  expect((await signIn('luis@example.com')).user).toMatchObject({ id: luis.userId, displayName: 'Luis Ferreira' });
});

test('a taken e-mail or id, a bad field and an unknown person are each refused by name', async () => {
  const answers = await outcomes(
    claire,
    company.op('user.create', newcomer({ email: 'AMINA@example.com ' })),
    update(claire, { email: 'amina@example.com' }),
    company.op('user.create', newcomer({ userId: amina.id })),
    company.op('user.create', newcomer({ email: 'luis' })),
    update(amina, { displayName: ' \u200b' }),
    update({ id: randomUUID() }, { active: false }),
    update(amina, { email: 'Amina@example.com' }),
  );
  expect(answers).toEqual([
    'email_taken',
    'email_taken',
    'invalid_op',
    'email_invalid',
    'name_required',
    'not_found',
    'ok',
  ]);
  expect((await claire.get('/users')).body.users.map((user) => user.displayName)).toEqual([
    'Amina Diallo',
    'Claire Martin',
  ]);
});

test('an employee sets their own preferences and nothing else', async () => {
  const refused = [
    ...[{ role: 'admin' }, { displayName: 'A' }, { email: 'a@example.com' }, { active: false }].map((change) =>
      update(amina, { ...change, locale: 'en' }),
    ),
    update(claire, { locale: 'fr' }),
    update({ id: randomUUID() }, { locale: 'fr' }),
    company.op('user.create', newcomer()),
  ];
  const answers = await outcomes(amina, update(amina, { locale: 'fr', messageMails: false }), ...refused);
  expect(answers).toEqual(['ok', ...refused.map(() => 'forbidden')]);
  expect((await amina.get('/me')).body).toMatchObject({ role: 'employee', locale: 'fr', messageMails: false });
});

test('the last active admin stays one', async () => {
  const paul = await company.addPerson('admin', 'Paul Roux');
  const ops = [
    update(paul, { active: false }),
    update(claire, { active: false }),
    update(claire, { role: 'employee' }),
  ];
  expect(await outcomes(claire, ...ops)).toEqual(['ok', 'last_admin', 'last_admin']);
});

test('of two admins who demote each other at once, one remains', async () => {
  const paul = await company.addPerson('admin', 'Paul Roux');
  const answers = await Promise.all([
    outcomes(claire, update(paul, { role: 'employee' })),
    outcomes(paul, update(claire, { role: 'employee' })),
  ]);
  expect(answers.flat().sort()).toEqual(['forbidden', 'ok']);
});

test.each([{ role: 'employee' }, { active: false }])(
  'after %o on oneself, the batch has no admin rights',
  async (change) => {
    await company.addPerson('admin', 'Paul Roux');
    const assignment = {
      assignmentId: randomUUID(),
      userId: amina.id,
      date: '2026-11-05',
      clientName: 'Garage Perrin',
      address: '1 rue Haute',
      tasks: [],
    };
    const answers = await outcomes(
      claire,
      update(claire, change),
      update(claire, { role: 'admin', active: true }),
      company.op('user.create', newcomer()),
      company.op('assignment.save', assignment),
    );
    expect(answers).toEqual(['ok', 'forbidden', 'forbidden', 'forbidden']);
  },
);

test('work recorded before a promotion still arrives, and none after it', async () => {
  const before = company.op('workday.start', { workdayId: randomUUID() });
  company.advance(5);
  await claire.sync(update(amina, { role: 'admin' }));
  company.advance(5);
  const after = company.op('workday.start', { workdayId: randomUUID() });
  expect(await outcomes(amina, before, after)).toEqual(['ok', 'forbidden']);
  expect((await amina.get('/me')).body.role).toBe('admin');
});

test('a code sent to the former address stops working', async () => {
  const code = await askForCode(amina.email);
  await claire.sync(update(amina, { email: 'amina.diallo@example.com' }));
  expect((await post('/auth/verify', { email: 'amina.diallo@example.com', code })).status).toBe(401);
  expect((await signIn('amina.diallo@example.com')).user.id).toBe(amina.id);
});

test('somebody disabled, then enabled, signs in anew and sends what waited', async () => {
  const { refreshToken } = await signIn(amina.email);
  const waiting = { ops: [company.op('workday.start', { workdayId: randomUUID() })] };
  await claire.sync(update(amina, { active: false }));
  expect((await amina.post('/sync', waiting)).body.code).toBe('account_disabled');
  expect((await post('/auth/refresh', { refreshToken })).body.code).toBe('account_disabled');

  await claire.sync(update(amina, { active: true }));
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
  const authorization = `Bearer ${(await signIn(amina.email)).accessToken}`;
  expect((await company.request('POST', '/sync', waiting, { authorization })).body.results[0].status).toBe('ok');
});

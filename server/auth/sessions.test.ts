import { afterEach, beforeEach, expect, test } from 'vitest';
import { startCompany, type Company, type Person } from '../testing/company';
import { pruneExpired } from './prune';
import { revokeSessions } from './revoke';
import { setupLink } from './setup';
import { requestCode, setActive, signIn } from './testing/signIn';

const DAY = 24 * 60;
let company: Company;
let amina: Person;
let first: string;
const post = (path: string, body: unknown, headers = {}) => company.request('POST', path, body, headers);
const refresh = async (refreshToken: string) => (await post('/auth/refresh', { refreshToken })).body;
const rowsOf = (table: 'sessions' | 'sign_in_codes' | 'sign_in_attempts') =>
  company.server.context.database.sql.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  company = await startCompany();
  amina = await company.addPerson('employee', 'Amina Diallo');
  first = (await signIn(company, amina.email)).refreshToken;
});
afterEach(() => company.stop());

test('a refresh token works until its successor is first used', async () => {
  const answers = await Promise.all([refresh(first), refresh(first)]);
  const second = answers[0].refreshToken;
  expect(second).not.toBe(first);
  expect(answers[1].refreshToken).toBe(second);
  company.advance(30 * DAY);
  expect((await refresh(first)).refreshToken).toBe(second);
  expect((await refresh(second)).user.id).toBe(amina.id);
  expect((await refresh(first)).code).toBe('unauthorized');
});

test('a session lasts 400 days from its last use, and is then pruned', async () => {
  company.advance(399 * DAY);
  const second = (await refresh(first)).refreshToken;
  company.advance(399 * DAY);
  await pruneExpired(company.server.context);
  const third = (await refresh(second)).refreshToken;
  await requestCode(company, amina.email);
  company.advance(400 * DAY);
  expect((await refresh(third)).code).toBe('unauthorized');
  await pruneExpired(company.server.context);
  expect([await rowsOf('sessions'), await rowsOf('sign_in_codes'), await rowsOf('sign_in_attempts')]).toEqual([
    [],
    [],
    [],
  ]);
});

test('the database holds no token or code', async () => {
  const second = (await refresh(first)).refreshToken;
  const code = await requestCode(company, amina.email);
  const stored = [...(await rowsOf('sessions')), ...(await rowsOf('sign_in_codes'))].flatMap(Object.values);
  for (const secret of [first, second, code]) expect(stored).not.toContain(secret);
});

test('signing out ends that device’s session only', async () => {
  const otherDevice = (await signIn(company, amina.email)).refreshToken;
  const second = (await refresh(first)).refreshToken;
  expect((await post('/auth/sign-out', { refreshToken: first })).status).toBe(204);
  expect((await refresh(second)).code).toBe('unauthorized');
  expect((await refresh(otherDevice)).user.id).toBe(amina.id);
});

test('a disabled person is told so, and a revoked session stays ended once they are enabled', async () => {
  await setActive(company, amina.id, false);
  await company.server.context.database.write('company', (sql) => revokeSessions(sql, amina.id));
  expect(await post('/auth/refresh', { refreshToken: first })).toMatchObject({
    status: 401,
    body: { code: 'account_disabled' },
  });
  await setActive(company, amina.id, true);
  expect((await refresh(first)).code).toBe('unauthorized');
});

test('a browser gets its token in a cookie and never in the JSON', async () => {
  const code = await requestCode(company, amina.email);
  const verified = await post('/auth/verify', { email: amina.email, code, cookie: true });
  const setCookie = verified.headers.get('set-cookie')!;
  expect(setCookie).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict$/);
  const cookie = setCookie.split(';')[0];

  const refreshed = await post('/auth/refresh', { cookie: true }, { cookie, origin: 'https://staff.example.com' });
  expect(refreshed.headers.get('set-cookie')).toContain('Secure');
  for (const { body } of [verified, refreshed]) expect(Object.keys(body)).toEqual(['accessToken', 'user']);
  expect((await post('/auth/refresh', { cookie: false }, { cookie })).status).toBe(400);

  expect((await post('/auth/sign-out', { cookie: true }, { cookie })).headers.get('set-cookie')).toContain('1970');
  expect((await post('/auth/refresh', { cookie: true }, { cookie })).status).toBe(401);
});

test('the set-up link makes one admin', async () => {
  const token = (await setupLink(company.server.context))!.split('#token=')[1];
  const setUp = (more: object) => post('/auth/setup', { token, displayName: 'Claire', locale: 'fr', ...more });
  expect((await post('/auth/setup/check', { token })).body).toEqual({ timeZone: 'Europe/Paris' });
  expect((await setUp({ email: 'a@example.com', token: 'wrong' })).body.code).toBe('setup_done');
  expect((await setUp({ email: amina.email })).body.code).toBe('email_taken');

  const answers = await Promise.all([setUp({ email: 'a@example.com' }), setUp({ email: 'b@example.com' })]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(answers.find(({ status }) => status === 200)!.body.user).toMatchObject({ role: 'admin', locale: 'fr' });
  expect(await setupLink(company.server.context)).toBeUndefined();
});

import { afterEach, beforeEach, expect, test } from 'vitest';
import { startCompany, type Company, type Person } from '../testing/company';
import { REQUESTS_AN_ACCOUNT, SIGN_INS_AN_ADDRESS, TRIES_A_CODE, WRONG_CODES_A_DAY } from './limits';
import { revokeCodes } from './revoke';
import { anotherCode, requestCode, setActive, signIn } from './testing/signIn';

const email = 'amina@example.com';
let company: Company;
let amina: Person;
const request = (body: unknown) => company.request('POST', '/auth/request', body);
const verify = (code: string) => company.request('POST', '/auth/verify', { email, code });
const refusal = (status: number, code: string) => ({ status, body: { code, message: expect.any(String) } });

beforeEach(async () => {
  company = await startCompany();
  amina = await company.addPerson('employee', 'Amina Diallo', { email });
});
afterEach(() => company.stop());

test('a printed code signs in once, however the address and the code are typed', async () => {
  const code = await requestCode(company, '  Amina@Example.COM ');
  expect(company.announced).toEqual([expect.stringMatching(/^sign-in code for amina@example\.com: \d{6}$/)]);
  const answers = await Promise.all([1, 2, 3].map(() => verify(`${code.slice(0, 3)} ${code.slice(3)}`)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  expect(answers.find(({ status }) => status === 200)!.body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: expect.objectContaining({ id: amina.id, role: 'employee' }),
  });
});

test('an unknown or disabled address has no account and gets no code', async () => {
  await setActive(company, amina.id, false);
  expect(await request({ email })).toMatchObject(refusal(404, 'no_account'));
  expect(await request({ email: 'nobody@example.com' })).toMatchObject(refusal(404, 'no_account'));
  expect(company.announced).toEqual([]);
});

test('a code lasts ten minutes', async () => {
  const inTime = await requestCode(company, email);
  company.advance(9);
  expect((await verify(inTime)).status).toBe(200);
  const late = await requestCode(company, email);
  company.advance(10);
  expect(await verify(late)).toMatchObject(refusal(401, 'code_invalid'));
});

test.each([
  [TRIES_A_CODE - 1, 200],
  [TRIES_A_CODE, 401],
])('after %i wrong tries at once the right code gets %i', async (tries, status) => {
  const code = await requestCode(company, email);
  await Promise.all(Array.from({ length: tries }, () => verify(anotherCode(code))));
  expect((await verify(code)).status).toBe(status);
});

test('a revoked code, or that of a person disabled meanwhile, opens no session', async () => {
  const revoked = await requestCode(company, email);
  await company.server.context.database.write('company', (sql) => revokeCodes(sql, amina.id));
  expect(await verify(revoked)).toMatchObject(refusal(401, 'code_invalid'));
  const code = await requestCode(company, email);
  await setActive(company, amina.id, false);
  expect(await verify(code)).toMatchObject(refusal(401, 'account_disabled'));
});

test('only the first sign-in sets the language', async () => {
  expect((await signIn(company, email, 'fr')).user.locale).toBe('fr');
  expect((await signIn(company, email, 'en')).user.locale).toBe('fr');
});

test('unused requests are limited for one account, for a while', async () => {
  for (let count = 0; count < REQUESTS_AN_ACCOUNT.max; count++) await requestCode(company, email);
  expect(await request({ email })).toMatchObject(refusal(429, 'too_many_requests'));
  company.advance(10);
  expect((await request({ email })).status).toBe(204);
});

test('new codes do not give new guesses without end', async () => {
  for (let count = 0; count < WRONG_CODES_A_DAY.max; count++)
    await verify(anotherCode(await requestCode(company, email)));
  expect(await verify(await requestCode(company, email))).toMatchObject(refusal(429, 'too_many_requests'));
  company.advance(24 * 60);
  expect((await signIn(company, email)).user.id).toBe(amina.id);
});

test('200 people sign in from one office, and one of them 40 times', async () => {
  const staff = await Promise.all(Array.from({ length: 200 }, () => company.addPerson('employee', 'Sample')));
  for (const person of [...staff, ...Array(40).fill(amina)]) {
    expect((await signIn(company, person.email)).user.id).toBe(person.id);
  }
});

test('one network address is limited', async () => {
  for (let count = 0; count < SIGN_INS_AN_ADDRESS.max; count++) await request({ email: 'nobody@example.com' });
  expect(await request({ email })).toMatchObject(refusal(429, 'too_many_requests'));
});

test.each([
  ['/auth/request', { email: 'amina' }, 'email_invalid'],
  ['/auth/request', { email: `${email}\r\nBcc: b@example.com` }, 'email_invalid'],
  ['/auth/request', { email, locale: 'de' }, 'bad_request'],
  ['/auth/request', null, 'bad_request'],
  ['/auth/verify', { email }, 'bad_request'],
  ['/auth/verify', { token: ['a'] }, 'bad_request'],
  ['/auth/refresh', {}, 'bad_request'],
  ['/auth/sign-out', { refreshToken: 7 }, 'bad_request'],
  ['/auth/setup', { token: 'a', email, displayName: ' ' }, 'name_required'],
])('%s refuses %j', async (path, body, code) => {
  expect(await company.request('POST', path, body)).toMatchObject(refusal(400, code));
});

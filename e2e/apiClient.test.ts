import { randomUUID } from 'node:crypto';
import { getAdapter, type AxiosAdapter, type AxiosResponse } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApi } from '@/services/api/createApi';
import { setActive, signIn } from '../server/auth/testing/signIn';
import { startCompany, type Company, type Person } from '../server/testing/company';
import { signaturePng } from '../server/testing/signaturePng';

const network = getAdapter('http');
const WORKDAYS = '/workdays?from=2026-11-01&to=2026-11-07';
let company: Company;
let amina: Person;

beforeEach(async () => {
  company = await startCompany();
  amina = await company.addPerson('employee', 'Amina Diallo');
});
afterEach(() => company.stop());

async function openPhone() {
  const phone = {
    token: (await signIn(company, amina.email)).refreshToken as string,
    isLocked: false,
    network: network as AxiosAdapter,
    sent: [] as (string | undefined)[],
    onSignedOut: vi.fn(),
    onUser: vi.fn(),
  };
  const api = createApi({
    ...phone,
    baseUrl: company.url,
    userId: amina.id,
    tokenStore: {
      read: async () => (phone.isLocked ? Promise.reject(new Error('locked')) : phone.token),
      write: async (token) => void (phone.token = token),
    },
    adapter: (request) => (phone.sent.push(request.url), phone.network(request)),
  });
  return Object.assign(phone, { api });
}

test('many requests with an expired token share one refresh', async () => {
  const phone = await openPhone();
  await phone.api.get(WORKDAYS);
  company.advance(60);
  phone.sent.length = 0;
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => phone.api.get(WORKDAYS)));
  expect(answers).toMatchObject(Array(5).fill({ workdays: [] }));
  expect(phone.sent.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  expect(phone.onUser).toHaveBeenLastCalledWith(expect.objectContaining({ id: amina.id }));
});

test('a lost refresh reply or a locked phone signs nobody out', async () => {
  const phone = await openPhone();
  phone.network = (request) => network(request).then(() => Promise.reject(new Error('lost')));
  await expect(phone.api.accessToken()).rejects.toMatchObject({ code: 'no_connection' });
  Object.assign(phone, { network, isLocked: true });
  await expect(phone.api.accessToken()).rejects.toMatchObject({ code: 'no_connection' });
  phone.isLocked = false;
  await expect(phone.api.accessToken()).resolves.toEqual(expect.any(String));
  expect(phone.onSignedOut).not.toHaveBeenCalled();
});

test.each([
  [200, 'text/html', '<h1>Hotel Wi-Fi</h1>'],
  [401, 'text/html', '<h1>Log in</h1>'],
  [401, 'application/json', '{"code":"proxy_auth","message":"Log in"}'],
  [502, 'text/plain', 'Bad gateway'],
  [200, 'application/json', '{"cut'],
])('a stranger’s %i %s is no connection', async (status, type, data) => {
  const phone = await openPhone();
  const token = await phone.api.accessToken();
  phone.network = async () => ({ status, data, headers: { 'content-type': type } }) as unknown as AxiosResponse;
  const { get, getBytes, accessToken } = phone.api;
  for (const send of [() => get(WORKDAYS), () => getBytes('/export/hours.csv'), () => accessToken(token)]) {
    await expect(send()).rejects.toMatchObject({ code: 'no_connection', status: undefined });
  }
  expect(phone.onSignedOut).not.toHaveBeenCalled();
});

test('the server’s own refusal keeps its code, also when bytes were asked for', async () => {
  const { api } = await openPhone();
  await expect(api.get('/nothing')).rejects.toMatchObject({ code: 'not_found', status: 404 });
  await expect(api.getBytes('/nothing')).rejects.toMatchObject({ code: 'not_found', status: 404 });
});

test('a disabled account is signed out, with the cause', async () => {
  const phone = await openPhone();
  await phone.api.accessToken();
  await setActive(company, amina.id, false);
  await expect(phone.api.get(WORKDAYS)).rejects.toMatchObject({ code: 'account_disabled' });
  expect(phone.onSignedOut.mock.calls).toEqual([['account_disabled']]);
});

test('nothing is sent with somebody else’s token, which stays good', async () => {
  const phone = await openPhone();
  const luis = await company.addPerson('employee', 'Luis Ferreira');
  phone.token = (await signIn(company, luis.email)).refreshToken;
  await expect(phone.api.post('/sync', { ops: [] })).rejects.toMatchObject({ code: 'unauthorized' });
  expect(phone.sent).toEqual(['/auth/refresh']);
  expect(phone.onSignedOut).toHaveBeenCalledWith('unauthorized');
  expect((await company.request('POST', '/auth/refresh', { refreshToken: phone.token })).status).toBe(200);
});

test('a PNG that is a view of a larger buffer is sent alone, and comes back whole', async () => {
  const { api } = await openPhone();
  const png = new Uint8Array([9, ...signaturePng(), 9]).subarray(1, -1);
  const { signatureUrl } = await api.postPng<{ signatureUrl: string }>('/media/signature', png, {
    callId: randomUUID(),
  });
  expect([...(await api.getBytes(signatureUrl))]).toEqual([...png]);
});

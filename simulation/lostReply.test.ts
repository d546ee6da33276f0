import { getAdapter } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { createApi } from '@/services/api/createApi';
import { openAccount } from '@/services/sync/account';
import { createFakeDevice } from '@/services/sync/testing/fakeDevice';
import { signIn } from '../server/auth/testing/signIn';
import { startCompany } from '../server/testing/company';

test('a lost reply, then an expired token: each op applies once and nobody is signed out', async () => {
  const company = await startCompany();
  onTestFinished(() => company.stop());
  const amina = await company.addPerson('employee', 'Amina Sample');
  let { refreshToken } = await signIn(company, amina.email);
  let losesReplies = true;
  const seen = [];
  const api = createApi({
    baseUrl: company.url,
    userId: amina.id,
    tokenStore: { read: async () => refreshToken, write: async (token) => void (refreshToken = token) },
    onSignedOut: () => seen.push('signed out'),
    onUser: () => {},
    async adapter(config) {
      const reply = await getAdapter('http')(config);
      seen.push(reply.status);
      if (losesReplies && config.data.includes('workday.start')) throw new Error('The reply is lost');
      return reply;
    },
  });
  const device = createFakeDevice(company.now());
  const { work, sender, queue } = await openAccount(amina, api, device);
  const storedDays = async () => (await amina.get('/me/work')).body.workdays;

  await work.startWorkday();
  await work.startCall({ callId: device.newId(), clientName: 'Cabinet Morel' });
  await sender.send();
  expect(await storedDays()).toHaveLength(1);
  expect(queue.entries().map((entry) => entry.answer)).toEqual([undefined, undefined]);

  losesReplies = false;
  company.advance(20);
  device.pass(20 * 60_000);
  await sender.send();
  expect(seen.filter((status) => status !== 200)).toEqual([401]);
  expect(queue.entries().map((entry) => entry.answer.verdict.status)).toEqual(['ok', 'ok']);
  expect(await storedDays()).toMatchObject([{ lateWork: false, calls: [{ steps: [{ type: 'arrival' }] }] }]);
});

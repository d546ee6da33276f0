import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql as raw } from 'kysely';
import { expect, test } from 'vitest';
import { signIn } from '../auth/testing/signIn';
import { companyAt, emptyLocation, onPostgres, tempFolder } from './testing/program';

const PRIVATE_TEXT = 'door code 4821';

test('logs name a failure without any token, code or text', async () => {
  let log = '';
  const logger = { level: 'trace', stream: { write: (line: string) => void (log += line) } };
  const company = await companyAt(await emptyLocation(), { logger });
  const amina = await company.addPerson('employee', 'Amina');
  const { accessToken, refreshToken } = await signIn(company, amina.email);
  const { sql } = company.server.context.database;
  const sync = (op: unknown) =>
    company.request('POST', '/sync', { ops: [op] }, { authorization: `Bearer ${accessToken}` });

  await company.request('POST', `/auth/refresh?token=${refreshToken}`, { refreshToken });
  const workdayId = randomUUID();
  await sync(company.op('workday.start', { workdayId }));
  await sql.updateTable('workdays').set({ record: PRIVATE_TEXT }).execute();
  expect((await amina.get(`/workdays/${workdayId}`)).status).toBe(500);

  await raw`alter table messages add column broken integer check (broken is not null)`.execute(sql);
  const message = { threadId: amina.id, clientTempId: randomUUID(), text: PRIVATE_TEXT };
  const failed = await sync(company.op('message.send', message));
  expect(failed).toMatchObject({ status: 500, body: { message: 'The server could not do that. Try again.' } });

  expect(log).toContain('SyntaxError');
  expect(log).toContain(onPostgres ? '23514' : 'SQLITE_CONSTRAINT_CHECK');
  const secrets = [accessToken, refreshToken, company.server.context.settings.tokenSecret, amina.email];
  for (const secret of [...secrets, PRIVATE_TEXT.slice(0, 9)]) expect(log).not.toContain(secret);
});

test('the data folder and its files are the owner’s alone', async () => {
  const dataDir = join(tempFolder(), 'data');
  await companyAt({ dataDir });
  const modes = ['.', ...readdirSync(dataDir)].map((name) => statSync(join(dataDir, name)).mode & 0o777);
  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
});

test('plain HTTP is never told to use HTTPS, and a proxy is believed only when trusted', async () => {
  const viaHttps = { 'x-forwarded-proto': 'https' };
  const direct = await companyAt({});
  const { headers } = await direct.request('GET', '/me', undefined, viaHttps);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
  });
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self'(?!.*upgrade-insecure)/);
  expect(headers.has('strict-transport-security')).toBe(false);

  const proxied = await companyAt({}, { trustProxy: 'loopback' });
  const answer = await proxied.request('GET', '/health', undefined, viaHttps);
  expect(answer.headers.get('strict-transport-security')).toBe('max-age=31536000');
});

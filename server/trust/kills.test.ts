import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { busyPhones } from './testing/phones';
import { companyAt, emptyLocation, builtProgram } from './testing/program';

const KILLS = Number(process.env.KILLS ?? 8);
const PATIENCE = { timeout: 50_000, interval: 1 };
const program = builtProgram();

test('kill -9 under load loses no acknowledged op and doubles none', { timeout: KILLS * 30_000 }, async () => {
  const location = await emptyLocation();
  const company = await companyAt(location);
  const load = await busyPhones(company, 10);

  await company.restart(async () => {
    for (let kill = 0; kill < KILLS; kill++) {
      const server = await program.serve(location);
      const killAfter = load.acknowledged() + 1 + ((kill * 137) % 400);
      const failures = load.sendUntilFailure(server.url);
      await Promise.race([failures, vi.waitUntil(() => load.acknowledged() >= killAfter, PATIENCE)]);
      await server.stop('SIGKILL');
      expect(new Set(await failures)).toEqual(new Set([0]));
    }
  });

  await load.expectAllStoredOnce();
  console.log(`${KILLS} kills, ${load.acknowledged()} ops acknowledged, each stored once`);
});

test('SIGTERM answers the request under way, refuses new connections and exits with 0', async () => {
  const location = await emptyLocation();
  const company = await companyAt(location);
  const amina = await company.addPerson('employee', 'Amina');
  const workdayId = randomUUID();
  const server = await program.serve(location);

  const headers = { authorization: `Bearer ${await amina.token()}`, 'content-type': 'application/json' };
  const underWay = request(`${server.url}/sync`, { method: 'POST', headers: { ...headers, expect: '100-continue' } });
  await once(underWay, 'continue');
  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), PATIENCE);
  underWay.end(JSON.stringify({ ops: [company.op('workday.start', { workdayId })] }));

  const [response] = await once(underWay, 'response');
  expect(await json(response)).toMatchObject({ results: [{ status: 'ok' }] });
  expect(await exitCode).toBe(0);
  expect((await amina.get(`/workdays/${workdayId}`)).status).toBe(200);
});

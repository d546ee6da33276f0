import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

let installed: string;
let cwd: string;
const program = () => join(installed, 'server/main.js');
const ADD_AMINA = ['add-user', '--email', ' Amina@Example.com', '--name', 'Amina Diallo', '--role', 'employee'];

beforeAll(() => {
  // Inside the checkout, where the bundle finds its packages.
  mkdirSync('.cache', { recursive: true });
  installed = mkdtempSync(resolve('.cache/cli-'));
  mkdirSync(join(installed, 'web'));
  writeFileSync(join(installed, 'web/index.html'), 'the web app');
  const target = { bundle: true, packages: 'external', platform: 'node', format: 'esm' } as const;
  buildSync({ ...target, entryPoints: ['server/cli/main.ts'], outfile: program() });
});
afterAll(() => rmSync(installed, { recursive: true }));
beforeEach(() => {
  cwd = mkdtempSync(join(tmpdir(), 'field-service-cli-'));
  return () => rmSync(cwd, { recursive: true });
});

const run = (args: string[], env = {}) =>
  new Promise<{ status: unknown; stdout: string; stderr: string }>((done) =>
    execFile(process.execPath, [program(), ...args], { cwd, env, timeout: 50_000 }, (error, stdout, stderr) =>
      done({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );

async function serve(args: string[] = [], env = {}) {
  const child = spawn(process.execPath, [program(), 'serve', '--port', '0', ...args], { cwd, env });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const printed = (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output.stdout)?.[1], { timeout: 50_000 });
  const url = await printed(/running at (\S+)/);
  const post = (path: string, body: object) =>
    fetch(url + path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
  async function stop() {
    child.kill('SIGTERM');
    return (await once(child, 'close'))[0];
  }
  return { url, output, printed, post, stop };
}

test('an empty server prints its set-up link, takes an account while it runs, and stops cleanly', async () => {
  const server = await serve();
  expect(server.output.stdout).toContain(`${server.url}/setup#token=`);
  expect(await (await fetch(server.url, { headers: { accept: 'text/html' } })).text()).toBe('the web app');
  expect(await run(ADD_AMINA)).toMatchObject({ status: 0, stderr: '' });
  expect(await run(ADD_AMINA)).toMatchObject({ status: 1, stderr: expect.stringContaining('already has an account') });

  const email = 'amina@example.com';
  await server.post('/auth/request', { email });
  const code = await server.printed(/^sign-in code for amina@example\.com: (\d{6})$/m);
  expect((await server.post('/auth/verify', { email, code })).status).toBe(200);

  const second = await run(['serve', '--port', new URL(server.url).port]);
  expect(second).toMatchObject({ status: 1, stderr: expect.stringMatching(/^error: port \d+ is in use\..*\n$/) });
  expect(await server.stop()).toBe(0);
  expect(server.output.stderr).toBe('');
});

test('the first serve sets the time zone, and a later one says that it stays', async () => {
  await run(ADD_AMINA);
  const first = await serve(['--time-zone', 'pacific/noumea']);
  expect(first.output.stdout).toContain('Time zone: Pacific/Noumea');
  await first.stop();
  const second = await serve(['--time-zone', 'Europe/Paris']);
  await second.stop();
  expect(second.output.stderr).toContain('Europe/Paris is not applied. This company keeps Pacific/Noumea');
});

test('the demo has a folder of its own, and uses neither the real database nor mail', async () => {
  const real = { DATABASE_URL: 'postgres://[unusable', SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'staff@example.com' };
  const server = await serve(['--demo'], real);
  await server.post('/auth/request', { email: await server.printed(/Sign in as:\s+(\S+)/) });
  expect(await server.printed(/sign-in code for \S+: (\d+)/)).toHaveLength(6);
  expect(readdirSync(cwd)).toEqual(['data-demo']);
  await server.stop();
});

test.each([
  [['serve', '--port', 'eighty'], {}, '0 to 65535'],
  [['serve', '--time-zone', 'Paris'], {}, 'Europe/Paris'],
  [['serve', '--data', ''], {}, 'empty'],
  [['serve', '--data', 'file/company'], {}, 'cannot make the data folder'],
  [['serve'], { SMTP_URL: 'user:secret@mail' }, 'SMTP_URL must look like'],
  [['serve'], { SMTP_URL: 'smtp://user:secret@127.0.0.1' }, 'MAIL_FROM is needed'],
  [['serve'], { PUBLIC_URL: 'https://example.com/staff' }, 'PUBLIC_URL'],
  [['serve'], { TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [ADD_AMINA, { DATABASE_URL: 'mysql://user:secret@127.0.0.1' }, 'DATABASE_URL'],
  [[...ADD_AMINA, '--role', 'boss'], {}, 'employee, admin'],
  [[...ADD_AMINA, '--email', 'amina'], {}, 'name@company.com'],
])('%j with %j fails in one line', async (args, env, cause) => {
  writeFileSync(join(cwd, 'file'), '');
  const { status, stderr } = await run(args, env);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: .*\n$/);
  expect(stderr).toContain(cause);
  expect(stderr).not.toContain('secret');
  expect(readdirSync(cwd)).toEqual(['file']);
});

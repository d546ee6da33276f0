import Fastify from 'fastify';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { serveWebApp } from './serveWebApp';

const SCRIPT = 'entry-0123456789abcdef0123456789abcdef.js';
const BROWSER = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };
const folder = mkdtempSync(join(tmpdir(), 'web-app-'));
const app = Fastify();

beforeAll(() => {
  const webRoot = join(folder, 'web');
  mkdirSync(webRoot);
  writeFileSync(join(folder, 'outside.txt'), 'private');
  writeFileSync(join(webRoot, 'index.html'), 'the page');
  writeFileSync(join(webRoot, 'service-worker.js'), 'the worker');
  writeFileSync(join(webRoot, SCRIPT), 'the script');
  writeFileSync(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('the script'));
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ code: 'not_found' }));
  app.get('/health', (_request, reply) => reply.code(204).send());
  app.get('/team', () => ({ members: [] }));
  serveWebApp(app, webRoot);
});

afterAll(async () => {
  await app.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/team', '/history/day/1', '/link?token=a.b'])('a browser that opens %s gets the app', async (url) => {
  const page = await app.inject({ url, headers: BROWSER });
  expect(page.body).toBe('the page');
  expect(page.headers).toMatchObject({ 'cache-control': 'no-cache', vary: 'Accept, Authorization, Accept-Encoding' });
});

test.each([{ accept: 'application/json' }, { ...BROWSER, authorization: 'Bearer token' }])(
  'the same path reaches the API with %o',
  async (headers) => {
    const answer = await app.inject({ url: '/team', headers });
    expect(answer.json()).toEqual({ members: [] });
    expect(answer.headers.vary).toBe('Accept, Authorization');
  },
);

test('the health check never answers with the app', async () => {
  expect((await app.inject({ url: '/health', headers: BROWSER })).statusCode).toBe(204);
});

test('a file named by its content is sent compressed and cached for good', async () => {
  const script = await app.inject({ url: `/${SCRIPT}`, headers: { 'accept-encoding': 'gzip, br' } });
  expect(brotliDecompressSync(script.rawPayload).toString()).toBe('the script');
  expect(script.headers['cache-control']).toContain('immutable');
});

test('the service worker is checked at every load', async () => {
  const worker = await app.inject({ url: '/service-worker.js', headers: { 'accept-encoding': 'gzip, br' } });
  expect(worker.body).toBe('the worker');
  expect(worker.headers['cache-control']).toBe('no-cache');
});

test.each([
  ['/nowhere', {}],
  ['/entry-of-an-old-release.js', BROWSER],
])('%s is not found', async (url, headers) => {
  const answer = await app.inject({ url, headers });
  expect([answer.statusCode, answer.json()]).toEqual([404, { code: 'not_found' }]);
});

test('files beside the web folder are out of reach', async () => {
  const answer = await app.inject({ url: '/..%2foutside.txt' });
  expect(answer.statusCode).toBeGreaterThanOrEqual(400);
  expect(answer.body).not.toContain('private');
});

import type { Page } from '@playwright/test';
import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app opens on a deep route with no network, with its fonts and Skia', async ({ employee, openPhone, t }) => {
  const page = await openPhone(employee);
  await goOffline(page);
  await page.goto('/history');

  await expect(page.getByRole('tab', { name: t('shell.tabs.history'), selected: true })).toBeVisible();
  const fonts = await page.evaluate(async () => (await document.fonts.load('16px NotoSans_400Regular')).length);
  expect(fonts).toBe(1);
  const skia = await page.evaluate(() => WebAssembly.compileStreaming(fetch('/canvaskit.wasm')).then(() => 'compiled'));
  expect(skia).toBe('compiled');
  await expect(page.evaluate(() => fetch('/health'))).rejects.toThrow('Failed to fetch');
});

test('the app opens at its home address with no network', async ({ employee, openPhone, t }) => {
  const page = await openPhone(employee);
  await goOffline(page);
  await page.goto('/');

  await expect(page.getByRole('tab', { name: t('shell.tabs.today'), selected: true })).toBeVisible();
});

test('only files are kept, never an answer of the API', async ({ admin, openPhone }) => {
  const page = await openPhone(admin);
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.reload();

  const answer = await page.evaluate(async () => (await fetch('/no-such-route')).json());
  expect(answer).toMatchObject({ code: 'not_found' });
  const kept = await keptPaths(page);
  expect(kept).toContain('/index.html');
  expect(kept.filter((path) => !/\.\w+$/.test(path))).toEqual([]);
});

test('the app has a valid manifest and asks to keep its storage', async ({ openPhone }) => {
  const page = await openPhone(null);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.documentElement.dataset.asked = 'yes'));
  });
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-asked', 'yes');

  const browser = await page.context().newCDPSession(page);
  const { errors, manifest } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Field Service Staff', display: 'kStandalone' });
  await expect(await page.request.get(manifest.icons![0]!.url)).toBeOK();
});

const releaseTest = test.extend({
  async companyOptions({}, use, testInfo) {
    const webRoot = testInfo.outputPath('web');
    cpSync('dist/web', webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await use({ webRoot });
    rmSync(webRoot, { recursive: true });
  },
});

releaseTest('a new release waits for the next load, then takes over', async ({ companyOptions, openPhone }) => {
  const page = await openPhone(null);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const workerState = () =>
    page.evaluate(async () => ((await navigator.serviceWorker.ready).waiting ? 'waiting' : 'current'));

  appendFileSync(join(companyOptions.webRoot!, 'service-worker.js'), '// the next release');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(workerState).toBe('waiting');

  await page.reload({ waitUntil: 'commit' });
  await expect(async () => expect(await workerState()).toBe('current')).toPass();
});

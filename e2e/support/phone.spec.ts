import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { PARIS, setGeolocation } from './geolocation';

const pageTime = (page: Page) => page.evaluate(() => new Date().toISOString());

const locate = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords, timestamp }) => resolve({ latitude: coords.latitude, date: new Date(timestamp).toDateString() }),
          ({ code, PERMISSION_DENIED }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'failed'),
          { maximumAge: 0 },
        ),
      ),
  );

test('the clocks move together, and stay moved after a reload', async ({ company, employee, openPhone, advance }) => {
  const page = await openPhone(employee);
  await advance(26 * 60);
  await page.reload();
  expect([company.now(), await pageTime(page)]).toEqual(Array(2).fill(expect.stringContaining('2026-11-05T09:0')));
});

test('location can be given, refused and given again', async ({ openPhone }) => {
  const page = await openPhone(null);
  expect(await locate(page)).toEqual({ latitude: PARIS.latitude, date: 'Wed Nov 04 2026' });
  expect(await locate(page)).toMatchObject({ latitude: PARIS.latitude });
  await setGeolocation(page, 'denied');
  expect(await locate(page)).toBe('denied');
  await setGeolocation(page, 'allowed', { ...PARIS, latitude: 45 });
  expect(await locate(page)).toMatchObject({ latitude: 45 });
});

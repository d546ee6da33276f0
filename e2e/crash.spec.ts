import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { shot } from './support/shot';

test('after a crash the app restarts, and sends what was waiting', async ({ admin, openPhone, t }) => {
  const page = await openPhone(admin, { path: '/admin-profile' });
  await page.route('**/sync', (route) => route.abort());
  await page.getByRole('switch').click();
  await expect(page.getByRole('button', { name: t('sync.offlineWaiting', { count: 1 }) })).toBeVisible();

  // A fault in the search, which runs while Accounts is drawn.
  await page.getByRole('button', { name: /^Accounts/ }).click();
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize(form) {
        if (this.includes('fault')) throw new Error('A planted fault');
        return normalize.call(this, form);
      },
    });
  });
  await page.getByLabel(t('accounts.search')).fill('fault');
  await expect(page.getByText(t('crash.title'))).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'crash');
  expect((await admin.get('/me')).body.messageMails).toBe(true);

  await page.unrouteAll();
  await page.getByRole('button', { name: t('crash.restart') }).click();
  await expect(page.getByRole('tab', { name: t('shell.tabs.team') })).toBeVisible();
  await expect.poll(async () => (await admin.get('/me')).body.messageMails).toBe(false);
});

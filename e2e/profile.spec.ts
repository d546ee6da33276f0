import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { expectNoOverflow } from './support/overflow';
import { shot } from './support/shot';
import { signIn } from './support/signIn';

test('language and theme last, and the account follows', async ({ employee, openPhone, t }) => {
  const page = await openPhone(employee, { path: '/profile' });
  await expect(page.getByText(/^Version \d+\.\d+/)).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'profile');
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: t('profile.themes.dark') }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(async () => (await employee.get('/me')).body).toMatchObject({ locale: 'fr', messageMails: false });

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Sombre' })).toBeChecked();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expectAccessible(page);
  await shot(page, 'profile-dark');
});

test('signing out says what waits, which goes at the next sign-in', async ({ company, employee, openPhone, t }) => {
  const page = await openPhone(employee, { path: '/profile' });
  await goOffline(page);
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('profile.signOut') }).click();
  await expect(page.getByText(t('profile.waiting', { count: 1 }))).toBeVisible();
  await shot(page, 'sign-out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('profile.signOut') })
    .click();
  await expect(page.getByText(t('auth.waiting', { count: 1 }))).toBeVisible();

  const revoked = page.waitForResponse('**/auth/sign-out');
  await goOnline(page);
  await revoked;
  await signIn(page, company, employee);
  await expect.poll(async () => (await employee.get('/me')).body.messageMails).toBe(false);
});

test('a new name and role reach the open app', async ({ admin, employee, openPhone, t }) => {
  const page = await openPhone(employee, { path: '/profile' });
  await expect(page.getByText(employee.email)).toBeVisible();
  await admin.send('user.update', { userId: employee.id, displayName: 'Amina Traoré' });
  await expect(page.getByText('Amina Traoré', { exact: true })).toBeVisible();
  await admin.send('user.update', { userId: employee.id, role: 'admin' });
  await expect(page.getByRole('tab', { name: t('shell.tabs.team') })).toBeVisible();
});

test('it holds at 320 px in French with 200% text', async ({ admin, openPhone }) => {
  const page = await openPhone(admin, { path: '/admin-profile', language: 'fr', viewport: 'small', largeText: true });
  await expect(page.getByRole('switch')).toBeVisible();
  await expectNoOverflow(page);
  await shot(page, 'profile-small');
});

test('a new role reaches an app that never opened Profile', async ({ admin, company, openPhone, t }) => {
  const paul = await company.addPerson('admin', 'Paul Roux');
  const page = await openPhone(paul);
  await admin.send('user.update', { userId: paul.id, role: 'employee' });
  await expect(page.getByRole('tab', { name: t('shell.tabs.today') })).toBeVisible();
  await admin.send('user.update', { userId: paul.id, role: 'admin' });
  await expect(page.getByRole('tab', { name: t('shell.tabs.team') })).toBeVisible();
});

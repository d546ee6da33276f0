import { CLIENT, callFlow, callUnderWay, storedCalls, storedDays } from './support/calls';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { shot } from './support/shot';
import { signIn } from './support/signIn';

test('a comment written offline waits, and arrives once @acceptance', async ({ employee, openPhone, t }) => {
  const page = await openPhone(employee, { path: `/call/${await callUnderWay(employee)}` });
  const app = callFlow(page, t);
  await app.field('calls.addComment').fill('Key is under the mat');
  await goOffline(page);
  await app.button('calls.sendComment').dblclick();
  await expect(app.text(t('sync.offlineWaiting', { count: 1 }))).toBeVisible();
  await expect(app.field('calls.addComment')).toHaveValue('');
  expect((await storedCalls(employee))[0].comments).toEqual([]);

  await goOnline(page);
  await expect(app.text(t('calls.waiting'))).toHaveCount(0);
  await expect(app.text(t('sync.offline'))).toHaveCount(0);
  expect((await storedCalls(employee))[0].comments).toMatchObject([{ text: 'Key is under the mat' }]);
});

test('a whole day offline, with the app reopened twice, arrives once', async ({ employee, openPhone, advance, t }) => {
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await expect(app.button('today.start')).toBeVisible();
  await goOffline(page);
  await app.tap('today.start');
  await app.startCall(CLIENT);
  await advance(40);
  await page.reload();
  await app.finish();
  await app.tap('common.continue');
  await app.rate(5);
  await app.sign();
  await app.tap('calls.signOff.validate');
  await app.text(CLIENT).click();
  await expect(page.getByRole('img', { name: t('calls.signatureImage') })).toBeAttached();
  await app.tap('common.back');
  await app.endDay();
  await expect(app.text(t('today.unsentDetail'))).toBeVisible();
  await shot(page, 'today-unsent');

  // The signature is now drawn and uploaded by an app in which the pad was never opened.
  await page.reload();
  await expect(app.text(t('sync.offlineWaiting', { count: 5 }))).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => storedDays(employee))
    .toMatchObject([
      {
        status: 'ended',
        clockSuspect: false,
        calls: [
          {
            status: 'validated',
            computedMinutes: 40,
            steps: [{ type: 'arrival' }, { type: 'finish' }, { type: 'validated' }],
          },
        ],
      },
    ]);
  await expect(app.text(t('today.unsentDetail'))).toHaveCount(0);
});

test('a call keeps its length when the phone’s clock is set back an hour, offline', async ({
  employee,
  openPhone,
  advance,
  t,
}) => {
  const page = await openPhone(employee, { path: `/call/${await callUnderWay(employee)}` });
  const app = callFlow(page, t);
  await expect(app.button('calls.pause')).toBeVisible();
  await goOffline(page);
  await advance(30);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) - 3_600_000);
  await advance(15);
  await app.finish();
  await expect(app.field('calls.review.worked')).toHaveValue('45 min');
  await goOnline(page);
  await expect.poll(() => storedCalls(employee)).toMatchObject([{ status: 'awaiting_signoff', computedMinutes: 45 }]);
});

test('changes left on a shared phone wait for their owner', async ({ employee, company, openPhone, t }) => {
  const colleague = await company.addPerson('employee', 'Luis Sample');
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await expect(app.button('today.start')).toBeVisible();
  await goOffline(page);
  await app.tap('today.start');
  await app.startCall(CLIENT);
  await app.tap('calls.pause');
  await expect(app.text(t('sync.offlineWaiting', { count: 3 })).last()).toBeVisible();
  await page.goto('/profile');
  await app.tap('profile.signOut');
  await app.confirm('profile.signOut');
  await expect(page).toHaveURL(/sign-in/);

  await goOnline(page);
  await signIn(page, company, colleague);
  await expect(app.button('today.start')).toBeVisible();
  await expect(page.getByText(CLIENT)).toHaveCount(0);
  expect([await storedDays(colleague), await storedDays(employee)]).toEqual([[], []]);

  await signIn(page, company, employee);
  await expect.poll(() => storedDays(employee)).toMatchObject([{ calls: [{ status: 'paused' }] }]);
  expect(await storedDays(colleague)).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { CLIENT, TASKS, callFlow, callUnderWay, storedCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { shot } from './support/shot';

test('a call cannot start without the client’s name @acceptance', async ({ employee, openPhone, t }) => {
  await employee.send('workday.start', { workdayId: randomUUID() });
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await app.tap('calls.new.title');
  await expect(app.button('calls.new.start')).toBeDisabled();
  await app.button('calls.new.start').tap({ force: true });
  await expect(app.text(t('errors.client_name_required'))).toBeVisible();
  await app.field('calls.new.clientName').fill(' \u200b ');
  await expect(app.button('calls.new.start')).toBeDisabled();
  await shot(page, 'new-call-blank');

  await app.field('calls.new.clientName').fill('  Cabinet   Morel ');
  await page.reload();
  await app.button('calls.new.start').dblclick();
  await expect.poll(() => storedCalls(employee)).toMatchObject([{ clientName: CLIENT, status: 'in_progress' }]);
  await app.tap('common.back');
  await app.tap('calls.new.title');
  await expect(app.field('calls.new.clientName')).toHaveValue('');
});

test('pauses do not count, and a change of time needs its reason @acceptance', async ({
  employee,
  openPhone,
  advance,
  t,
}) => {
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await app.tap('today.start');
  await app.startCall(CLIENT);
  await advance(30);
  await app.tap('calls.pause');
  await advance(10);
  await app.tap('calls.resume');
  await advance(20);
  await app.finish();
  await expect(app.field('calls.review.worked')).toHaveValue('50 min');

  await app.field('calls.review.worked').fill('9h');
  await expect(page.getByRole('alert')).toContainText('4 h 50');
  await app.tap('calls.review.reset');
  await app.tap('calls.review.add');
  await app.tap('calls.review.add');
  await expect(app.field('calls.review.worked')).toHaveValue('1 h');
  await expect(app.button('common.continue')).toBeDisabled();
  await app.button('common.continue').tap({ force: true });
  await expect(app.text(t('errors.reason_required'))).toBeVisible();
  await app.field('calls.review.reason').fill('Started before opening the app');
  await shot(page, 'time-review');
  await page.goto('/');
  await app.tap('common.continue');
  await expect(app.text(t('calls.worked', { time: '1 h' })).last()).toBeVisible();
  await expect
    .poll(() => storedCalls(employee))
    .toMatchObject([{ computedMinutes: 50, adjustedMinutes: 60, adjustReason: 'Started before opening the app' }]);
});

test('Validate needs a signature and a rating, and locks the call @acceptance', async ({
  employee,
  admin,
  openPhone,
  t,
}) => {
  const callId = await callUnderWay(employee, TASKS);
  await employee.send('call.finish', { callId });
  const page = await openPhone(employee, { theme: 'dark', path: `/call/${callId}/sign-off` });
  const app = callFlow(page, t);
  await app.tap('calls.signOff.validate');
  await expect(app.text(t('errors.signature_required'))).toBeVisible();
  await expect(app.text(t('errors.rating_required'))).toBeVisible();
  await app.sign(8);
  await expect(app.text(t('calls.signOff.tooShort'))).toBeVisible();
  await shot(page, 'sign-off-refused');
  await app.tap('common.clear');
  await app.sign();
  await app.rate(4);
  await app.tap('calls.signOff.validate');
  for (const task of TASKS) await expect(app.dialog).toContainText(task);
  await app.button('calls.signOff.validateAnyway').dblclick();
  await expect.poll(() => storedCalls(employee)).toMatchObject([{ status: 'validated', rating: 4 }]);

  const [call] = await storedCalls(employee);
  expect(call.steps.map((step) => step.type)).toEqual(['arrival', 'finish', 'validated']);
  const { data } = PNG.sync.read((await employee.get(call.signatureUrl)).bytes);
  expect([...data.subarray(0, 4)], 'opaque white, also in the dark theme').toEqual([255, 255, 255, 255]);
  expect(data.filter((channel) => channel === 0).length, 'black ink').toBeGreaterThan(3_000);

  await page.goto(`/call/${callId}`);
  for (const viewer of [page, await openPhone(admin, { path: `/call/${callId}` })]) {
    await expect(viewer.getByRole('img', { name: t('calls.signatureImage') })).toBeAttached();
    await expect(viewer.getByRole('checkbox').first()).toBeDisabled();
    await expect(viewer.getByRole('textbox')).toHaveCount(0);
  }
});

test('a recent client is started in 3 taps, and a finished call validated in 5', async ({ employee, openPhone, t }) => {
  await employee.send('call.close', { callId: await callUnderWay(employee), reason: 'no_access' });
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await page.evaluate(() => addEventListener('click', () => (window.name += '.'), true));
  const taps = () => page.evaluate(() => window.name.length);

  await app.tap('calls.new.title');
  await page.getByRole('button', { name: CLIENT, exact: true }).click();
  await app.tap('calls.new.start');
  await expect(app.button('calls.pause')).toBeVisible();
  expect(await taps()).toBe(3);

  await app.finish();
  await app.tap('common.continue');
  await app.rate(5);
  const beforeSigning = await taps();
  await app.sign();
  const whileSigning = (await taps()) - beforeSigning;
  await app.tap('calls.signOff.validate');
  await expect(app.button('calls.new.title')).toBeVisible();
  expect((await taps()) - whileSigning).toBe(3 + 5);
  await expect
    .poll(async () => (await storedCalls(employee))[1])
    .toMatchObject({ status: 'validated', address: '12 quai Saint-Michel' });
});

test('an assignment starts in 2 taps, pausing the running call, and Resume offers the same', async ({
  employee,
  admin,
  openPhone,
  t,
}) => {
  await callUnderWay(employee);
  const assignmentId = randomUUID();
  const tasks = TASKS.map((title) => ({ id: randomUUID(), title }));
  const job = { clientName: 'École Jules-Verne', address: '2 avenue du Stade', date: '2026-11-04', tasks };
  await admin.send('assignment.save', { assignmentId, userId: employee.id, ...job });
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await app.text(job.clientName).click();
  await expect(app.field('calls.new.address')).toHaveValue(job.address);
  await shot(page, 'new-call-assignment');
  await app.tap('calls.new.start');
  await page.getByRole('checkbox', { name: TASKS[0] }).click();
  await expect(app.text(t('calls.tasksDone', { done: 1, count: 4 }))).toBeVisible();
  await expect
    .poll(() => storedCalls(employee))
    .toMatchObject([
      { status: 'paused' },
      { status: 'in_progress', assignmentId, tasks: [{ done: true }, { done: false }, {}, {}] },
    ]);

  await page.goto(`/call/new?assignmentId=${assignmentId}`);
  await expect(page.getByRole('checkbox', { name: TASKS[0] })).toBeChecked();
  await app.tap('common.back');
  await app.text(CLIENT).click();
  await app.tap('calls.resume');
  await expect(app.dialog).toContainText(job.clientName);
  await app.confirm('calls.other.pauseAndResume');
  await expect.poll(() => storedCalls(employee)).toMatchObject([{ status: 'in_progress' }, { status: 'paused' }]);
});

test('rating, feedback and strokes survive turning the phone and a kill, and an unsent comment is kept', async ({
  employee,
  openPhone,
  t,
}) => {
  await callUnderWay(employee);
  const page = await openPhone(employee);
  const app = callFlow(page, t);
  await app.text(CLIENT).click();
  await app.field('calls.addComment').fill('Bin store is locked');
  await app.finish();
  await app.tap('common.continue');
  await app.rate(3);
  await app.field('calls.signOff.feedback').fill('Très bien');
  await app.sign(14);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await app.pad.boundingBox())?.x).toBeGreaterThan(400);
  await app.sign(14);
  await shot(page, 'sign-off-landscape');

  await page.goto('/');
  await expect(app.field('calls.signOff.feedback')).toHaveValue('Très bien');
  await app.tap('calls.signOff.validate');
  await expect
    .poll(() => storedCalls(employee))
    .toMatchObject([
      { status: 'validated', rating: 3, feedback: 'Très bien', comments: [{ text: 'Bin store is locked' }] },
    ]);
  await expect(app.button('calls.new.title')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/drafts/call/')))).toEqual(
    [],
  );
});

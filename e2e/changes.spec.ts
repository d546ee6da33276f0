import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectNoOverflow } from './support/overflow';
import { shot } from './support/shot';

/** Leaves ops in the phone's storage, as a day without signal would, and opens the list with /sync unreachable. */
async function openWithWaiting(page, person, ops) {
  await page.route('**/sync', (route) => route.abort());
  await page.evaluate(
    ([prefix, waiting]) =>
      waiting.forEach((op, place) =>
        localStorage.setItem(prefix + op.id, JSON.stringify({ format: 1, op, place, attempts: 0 })),
      ),
    [`account/${person.id}/queue/`, ops],
  );
  await page.goto('/changes');
}

function dayWithComments(company, count) {
  const [workdayId, callId] = [randomUUID(), randomUUID()];
  const comment = (_, index) =>
    company.op('comment.add', { commentId: randomUUID(), callId, text: `Note ${index + 1}` });
  const ops = [
    company.op('workday.start', { workdayId }),
    company.op('call.start', { workdayId, callId, clientName: 'Cabinet Morel' }),
    ...Array.from({ length: count }, comment),
  ];
  return { callId, ops };
}

test('of 1,000 waiting changes few are drawn, and all arrive', async ({ company, employee, openPhone, t }) => {
  const page = await openPhone(employee);
  const { callId, ops } = dayWithComments(company, 998);
  await openWithWaiting(page, employee, ops);
  await expect(page.getByText('Note 1', { exact: true })).toBeVisible();
  await expect(page.getByText('1000', { exact: true })).toBeVisible();
  expect(await page.getByTestId('change').count()).toBeLessThan(40);
  await expectAccessible(page);
  await shot(page, 'changes-waiting');
  await page.getByRole('button', { name: t('changes.sendNow') }).click();
  await expect(page.getByText(t('changes.stillWaiting'))).toBeVisible();

  await page.unroute('**/sync');
  await expect(page.getByText(t('changes.nothingWaits'))).toBeVisible({ timeout: 60_000 });
  expect((await employee.get(`/calls/${callId}`)).body.comments).toHaveLength(998);
});

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('a refusal and a conflict stay until dismissed', async ({ company, employee, openPhone, t }) => {
    await employee.send('workday.start', { workdayId: randomUUID() });
    const page = await openPhone(employee, { viewport: 'small', largeText: true });
    const lost = company.op('comment.add', { commentId: randomUUID(), callId: randomUUID(), text: 'Clé introuvable' });
    await openWithWaiting(page, employee, [company.op('workday.start', { workdayId: randomUUID() }), lost]);
    await page.unroute('**/sync');
    await expect(page.getByText(t('errors.unknown_call'))).toBeVisible();
    await page.reload();
    await expect(page.getByText('Clé introuvable')).toBeVisible();
    await expectNoOverflow(page);
    await expectAccessible(page);
    await shot(page, 'changes-small');

    const dismiss = (title) => page.getByRole('button', { name: t('changes.dismissOne', { title: t(title) }) }).click();
    await dismiss('changes.ops.comment');
    await expect(page.getByText(t('errors.day_joined'))).toBeVisible();
    await dismiss('changes.ops.dayStarted');
    await expect(page.getByText(t('changes.nothingWaits'))).toBeVisible();
  });
});

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { CLIENT, callFlow, callUnderWay } from './support/calls';
import { expect, test } from './support/fixtures';
import { paris, pastDay } from './support/pastDays';
import { shot } from './support/shot';

test('Team follows a day live, and shows one begun yesterday', async ({ company, employee, admin, openPhone, t }) => {
  await pastDay(await company.addPerson('employee', 'Luis Ortega'), '2026-11-03', undefined, { signedCall: true });
  const page = await openPhone(admin, { path: '/team' });
  const amina = page.getByRole('button', { name: 'Amina Diallo' });
  const luis = page.getByRole('button', { name: 'Luis Ortega' });
  await expect(amina).toContainText(t('team.status.not_started'));
  await expect(luis).toContainText('Started Tue 3 Nov 08:00');
  await expect(luis).toContainText('12 quai Saint-Michel');

  await callUnderWay(employee);
  await expect(amina).toContainText(t('team.status.active'));
  await expect(amina).toContainText(CLIENT);
  await shot(page, 'team');
  await expectAccessible(page);
  await page.getByLabel(t('team.search'), { exact: true }).fill(' ORTÉGA');
  await expect(amina).toBeHidden();
  await expect(luis).toBeVisible();
});

test('a person’s day shows notes, rejections and the signature @acceptance', async ({
  employee,
  admin,
  openPhone,
  t,
}) => {
  await pastDay(employee, '2026-11-03', '15:00', { signedCall: true });
  const stray = { commentId: randomUUID(), callId: randomUUID(), text: 'The back door was open' };
  const rejected = await employee.send('comment.add', stray, paris('2026-11-03', '10:00'));
  expect(rejected.status).toBe('rejected');
  const page = await openPhone(admin, { path: '/team' });
  const { text, tap } = callFlow(page, t);
  await page.getByRole('button', { name: 'Amina Diallo' }).click();
  await expect(text(t('history.noWorkday'))).toBeVisible();
  await tap('team.previousDay');
  await expect(text(t('history.notes.adjusted', { client: CLIENT }))).toBeVisible();
  await expect(text(stray.text)).toBeVisible();
  await expect(text(t(`errors.${rejected.code}`))).toBeVisible();
  await expect(text('48.85320, 2.34530')).toBeVisible();
  await shot(page, 'team-day');
  await expectAccessible(page);

  await page.getByRole('button', { name: CLIENT }).click();
  const signature = page.locator(`img[alt="${t('calls.signatureImage')}"]`);
  await expect(signature).toHaveJSProperty('naturalWidth', 300);
  await shot(page, 'team-call');
});

test('both exports download in the admin’s language @acceptance', async ({
  employee,
  admin,
  openPhone,
  language,
  t,
}) => {
  await pastDay(employee, '2026-11-02', '15:30', { signedCall: true });
  const page = await openPhone(admin, { path: '/team' });
  const { tap, button } = callFlow(page, t);
  await tap('team.export.title');
  await expect(button('team.export.hours')).toBeVisible();
  await shot(page, 'team-export');
  await expectAccessible(page);

  async function download(sheet: string): Promise<string> {
    const [file] = await Promise.all([page.waitForEvent('download'), tap(`team.export.${sheet}`)]);
    expect(file.suggestedFilename()).toBe(`${t(`team.export.${sheet}File`)}-2026-11-01-2026-11-30.csv`);
    return readFile(await file.path(), 'utf8');
  }
  expect(await download('hours')).toContain(language === 'fr' ? ';450;7,50;' : ',450,7.50,');
  expect(await download('calls')).toContain(CLIENT);
});

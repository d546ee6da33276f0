import { execFileSync } from 'node:child_process';
import { HOUR_MS, shiftInstant } from '@domain/time/instants';
import { sampleCall } from '../server/reports/testing/sampleCall';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { shot } from './support/shot';

test.use({ language: 'fr' });

test('an admin saves the proof of service, and is told why not when offline', async ({
  admin,
  company,
  employee,
  openPhone,
  t,
}) => {
  const { callId, ops, op } = sampleCall(shiftInstant(company.now(), -2 * HOUR_MS));
  const signatureUrl = await employee.uploadSignature(callId);
  await employee.sync(...ops, op(62, 'call.validate', { rating: 5, signatureUrl, strokePoints: 40 }));
  const page = await openPhone(admin, { path: `/call/${callId}` });
  const share = page.getByRole('button', { name: t('report.share') });

  const [download] = await Promise.all([page.waitForEvent('download'), share.click()]);
  expect(download.suggestedFilename()).toBe('bon-intervention-2026-11-04-cabinet-oeuvre-lefevre.pdf');
  expect(execFileSync('pdftotext', [await download.path(), '-']).toString()).toContain('Signé par le client');

  await goOffline(page);
  await expect(page.getByText(t('report.offline'))).toBeVisible();
  await expect(share).toBeDisabled();
  await shot(page, 'report-offline');
});

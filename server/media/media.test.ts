import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../testing/company';
import { signaturePng } from '../testing/signaturePng';

let company, amina, luis, admin;

beforeAll(async () => {
  company = await startCompany();
  amina = await company.addPerson('employee', 'Amina Sample');
  luis = await company.addPerson('employee', 'Luis Sample');
  admin = await company.addPerson('admin', 'Claire Sample');
});
afterAll(() => company.stop());

test('the same bytes give the same URL, which the owner and admins can read', async () => {
  const callId = randomUUID();
  const url = await amina.uploadSignature(callId);
  expect(await amina.uploadSignature(callId)).toBe(url);
  expect((await admin.get(url)).bytes).toEqual(signaturePng());
  expect([(await amina.get(url)).status, (await luis.get(url)).status]).toEqual([200, 403]);
});

test('a signature validates only the call it was uploaded for', async () => {
  const [workdayId, callId] = [randomUUID(), randomUUID()];
  await amina.send('workday.start', { workdayId });
  await amina.send('call.start', { workdayId, callId, clientName: 'Cabinet Morel' });
  await amina.send('call.finish', { callId });
  const signatureUrl = await amina.uploadSignature(randomUUID());
  const result = await amina.send('call.validate', { callId, signatureUrl, rating: 5, strokePoints: 30 });
  expect(result).toMatchObject({ status: 'rejected', code: 'signature_invalid' });
  expect((await luis.post(`/media/signature?callId=${callId}`, signaturePng())).status).toBe(403);
});

test.each([
  ['text', Buffer.from('not a picture'), 400, 'signature_invalid'],
  ['half a PNG', signaturePng().subarray(0, 200), 400, 'signature_invalid'],
  ['too wide a PNG', signaturePng(0, 2_049, 10), 400, 'signature_invalid'],
  ['too many bytes', Buffer.alloc(513 * 1024), 413, 'too_large'],
  ['JSON', { png: true }, 415, 'unsupported_type'],
])('%s is refused', async (_name, body, status, code) => {
  const reply = await amina.post(`/media/signature?callId=${randomUUID()}`, body);
  expect([reply.status, reply.body.code]).toEqual([status, code]);
});

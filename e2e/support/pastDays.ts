import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { instantOf } from '@domain/time/calendar';
import type { Person } from '../../server/testing/company';
import { CLIENT, TASKS } from './calls';

export const paris = (date: string, time: string): string => instantOf(date, time, 'Europe/Paris');

/** A day from 08:00. With `signedCall`, it holds a call of 50 minutes, adjusted to one hour and signed. */
export async function pastDay(person: Person, date: string, end?: string, { signedCall = false } = {}): Promise<void> {
  const [workdayId, callId] = [randomUUID(), randomUUID()];
  async function at(time: string, kind: string, payload: object): Promise<void> {
    expect(await person.send(kind, payload, paris(date, time))).toMatchObject({ status: 'ok' });
  }
  await at('08:00', 'workday.start', { workdayId });
  if (signedCall) {
    const tasks = TASKS.map((title) => ({ id: randomUUID(), title }));
    const loc = { lat: 48.8532, lng: 2.3453, accuracyM: 12, capturedAt: paris(date, '09:00') };
    const site = { clientName: CLIENT, address: '12 quai Saint-Michel' };
    await at('09:00', 'call.start', { callId, workdayId, tasks, loc, ...site });
    await at('09:50', 'call.finish', { callId });
    await at('09:51', 'call.adjust', { callId, adjustedMinutes: 60, adjustReason: 'Carried the bins down' });
    const signatureUrl = await person.uploadSignature(callId);
    await at('09:52', 'call.validate', { callId, rating: 4, signatureUrl, strokePoints: 40 });
  }
  if (end) await at(end, 'workday.end', { workdayId });
}

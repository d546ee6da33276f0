import { expect, onTestFinished, test } from 'vitest';
import { startCompany } from '../testing/company';
import { seedDemo } from './seedDemo';

test.each(['2026-11-03T23:05:00.000Z', '2026-11-08T09:00:00.000Z', '2026-10-26T22:50:00.000Z'])(
  'at %s, the sample has a past week, Luis on a call and Amina not started',
  async (startAt) => {
    const company = await startCompany({ startAt });
    onTestFinished(() => company.stop());
    const [admin, amina, luis] = (await seedDemo(company.server.context)).map(company.actAs);
    const { members } = (await admin.get('/team')).body;
    expect(members.map(({ status }) => status)).toEqual(['not_started', 'active', 'not_started']);
    expect(members[1].currentCall.status).toBe('in_progress');

    const daysOf = async (person) => (await person.get('/me/history?from=2026-10-15&to=2026-11-10')).body.workdays;
    const days = [...(await daysOf(amina)), ...(await daysOf(luis))];
    expect(days.filter(({ status }) => status === 'ended')).toHaveLength(10);
    expect(days.filter((day) => day.clockSuspect || day.lateWork)).toEqual([]);
    const calls = days.flatMap((day) => day.calls);
    expect(calls.flatMap(({ steps }) => steps).filter(({ at }) => at > company.now())).toEqual([]);
    expect((await admin.get(calls.find((call) => call.signatureUrl).signatureUrl)).status).toBe(200);
  },
);

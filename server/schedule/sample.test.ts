import { expect, onTestFinished, test } from 'vitest';
import { addDays } from '@domain/time/calendar';
import { seedDemo } from '../demo/seedDemo';
import { startCompany } from '../testing/company';

test('each sample employee has several assignments with tasks on any day, years later too', async () => {
  const company = await startCompany({ startAt: '2026-11-08T09:00:00.000Z' });
  onTestFinished(() => company.stop());
  const employees = (await seedDemo(company.server.context)).filter(({ role }) => role === 'employee');
  expect(employees).toHaveLength(3);
  for (const employee of employees) {
    for (const offset of [0, 1, 2, 3, 4, 5, 6, 3_000]) {
      const date = addDays('2026-11-08', offset);
      const { assignments } = (await company.actAs(employee).get(`/assignments?from=${date}&to=${date}`)).body;
      expect(assignments.filter(({ tasks }) => tasks.length > 0).length).toBeGreaterThan(1);
    }
  }
});

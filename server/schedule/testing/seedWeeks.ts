import { randomUUID } from 'node:crypto';
import { applyScheduleOp } from '@domain/schedule/applyScheduleOp';
import { assignmentsIn, datesIn } from '@domain/schedule/occurrences';
import type { ScheduleOp } from '@domain/schedule/ops';
import type { Assignment, Schedule } from '@domain/schedule/records';
import { addDays } from '@domain/time/calendar';
import { applyWorkOp } from '@domain/work/applyWorkOp';
import type { WorkOp } from '@domain/work/ops';
import type { Workday } from '@domain/work/records';
import type { Company, Person } from '../../testing/company';
import { saveChanges } from '../../workdays/workStore';
import { storeChanges } from '../storeSchedule';
import { tasksNamed } from './planner';

const EMPTY: Schedule = { spans: [], assignments: [], deletions: [] };
const tasks = tasksNamed('Empty the bins', 'Vacuum the offices', 'Mop the entrance', 'Restock the washroom');

function workedDay(company: Company, userId: string, date: string, assignments: Assignment[]): readonly Workday[] {
  const workdayId = randomUUID();
  const calls = assignments.flatMap(({ id: assignmentId, clientName }): [string, object][] => {
    const callId = randomUUID();
    return [
      ['call.start', { callId, workdayId, assignmentId, clientName, tasks }],
      ['call.finish', { callId }],
      ['call.close', { callId, reason: 'client_absent' }],
    ];
  });
  const steps: [string, object][] = [['workday.start', { workdayId }], ...calls, ['workday.end', { workdayId }]];
  const context = { userId, userName: 'Sample', timeZone: 'Europe/Paris' };
  return steps.reduce<readonly Workday[]>(
    (days, [kind, payload]) =>
      applyWorkOp(days, company.op(kind, payload, `${date}T08:00:00.000Z`) as WorkOp, context).days,
    [],
  );
}

/**
 * Each employee has, on each weekday, an occurrence of a repeat that changes every week and a single assignment, and
 * works both. The rules make the records, which are stored directly because the server would not plan the past.
 */
export async function seedWeeks(
  company: Company,
  admin: Person,
  { employees, firstMonday, weeks }: { employees: number; firstMonday: string; weeks: number },
): Promise<void> {
  const server = { now: company.now(), isActiveEmployee: () => true };
  const context = { actorId: admin.id, today: firstMonday, isStarted: () => false, calledIds: [], server };
  for (let number = 1; number <= employees; number += 1) {
    const { id: userId } = await company.addPerson('employee', `Sample Employee ${number}`);
    const job = { userId, clientName: `Sample Client ${number}`, address: `${number} Sample Street`, tasks };
    const repeat = { ...job, repeatId: randomUUID(), weekdays: [1, 2, 3, 4, 5], everyWeeks: 1, startTime: '08:00' };
    let schedule = EMPTY;
    const apply = (kind: string, payload: object) =>
      (schedule = applyScheduleOp(schedule, company.op(kind, payload) as ScheduleOp, context).schedule);
    const dates = Array.from({ length: weeks }, (_, week) => addDays(firstMonday, 7 * week)).flatMap((from) => {
      apply('repeat.save', { ...repeat, from });
      return datesIn({ from, to: addDays(from, 4) });
    });
    for (const date of dates) apply('assignment.save', { ...job, assignmentId: randomUUID(), date });
    const listed = assignmentsIn(schedule, { from: firstMonday, to: addDays(firstMonday, 7 * weeks) });
    const days = dates.flatMap((date) =>
      workedDay(
        company,
        userId,
        date,
        listed.filter((one) => one.date === date),
      ),
    );
    await company.server.context.database.write('company', async (sql) => {
      await storeChanges(sql, EMPTY, schedule);
      await saveChanges(sql, [], days);
    });
  }
}

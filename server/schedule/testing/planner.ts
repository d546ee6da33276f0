import { randomUUID } from 'node:crypto';
import type { Assignment } from '@domain/schedule/records';
import type { Company, Person } from '../../testing/company';

export const WEDNESDAY = '2026-11-04';
export const WEDNESDAY_MORNING = '2026-11-04T07:00:00.000Z';

export const tasksNamed = (...titles: string[]) => titles.map((title) => ({ id: title.replace(/\W/g, '-'), title }));

/** Plans one employee's work through the API, as an admin. Payloads hold sample values unless given others. */
export function planner(company: Company, admin: Person, employee: Person) {
  const job = {
    userId: employee.id,
    clientName: 'Cabinet Morel',
    address: '12 quai Saint-Michel',
    tasks: tasksNamed('Bins', 'Floor', 'Windows'),
  };
  const workdayId = randomUUID();
  const list = async (from = WEDNESDAY, to = from, reader = admin): Promise<Assignment[]> =>
    (await reader.get(`/assignments?from=${from}&to=${to}`)).body.assignments;

  async function sendOk<Payload>(kind: string, payload: Payload) {
    const result = await admin.send(kind, payload);
    if (result?.status !== 'ok') throw new Error(`${kind}: ${JSON.stringify(result)}`);
    return payload;
  }

  return {
    job,
    list,
    dates: async (from: string, to: string) => (await list(from, to)).map(({ date }) => date),
    single: (more = {}) => sendOk('assignment.save', { assignmentId: randomUUID(), date: WEDNESDAY, ...job, ...more }),
    repeat: (more = {}) =>
      sendOk('repeat.save', {
        repeatId: randomUUID(),
        from: WEDNESDAY,
        weekdays: [1, 3, 5],
        everyWeeks: 1,
        ...job,
        ...more,
      }),
    /** Edits an assignment as it was listed. */
    edit: (listed: Assignment, changes: object, by = admin) =>
      by.send('assignment.save', { ...listed, assignmentId: listed.id, baseUpdatedAt: listed.updatedAt, ...changes }),
    async startCall(assignmentId: string, more = {}) {
      const callId = randomUUID();
      const [, result] = await employee.sync(
        company.op('workday.start', { workdayId }),
        company.op('call.start', { callId, workdayId, assignmentId, clientName: job.clientName, ...more }),
      );
      const tick = (title: string) =>
        employee.send('task.check', { callId, taskId: tasksNamed(title)[0]?.id, title, done: true });
      return { callId, result, tick, read: async () => (await admin.get(`/calls/${callId}`)).body };
    },
  };
}

import { randomUUID } from 'node:crypto';
import { MINUTE_MS, shiftInstant } from '@domain/time/instants';

export const sampleTasks = (count: number, title = 'Dépoussiérer l’étagère') =>
  Array.from({ length: count }, (_, index) => ({ id: `t${index}`, title: `${index + 1}. ${title}` }));

/** A call of 50 recorded minutes with every other task ticked, up to Finish work. `op` makes the ops that follow. */
export function sampleCall(startAt: string, { tasks = sampleTasks(3), clientName = 'Cabinet Œuvre & Lefèvre' } = {}) {
  const [workdayId, callId] = [randomUUID(), randomUUID()];
  const op = (minute: number, kind: string, payload: object = {}) => ({
    id: randomUUID(),
    kind,
    payload: { callId, ...payload },
    createdAt: shiftInstant(startAt, minute * MINUTE_MS),
  });
  const loc = (accuracyM: number) => ({ lat: 48.85341, lng: 2.34881, accuracyM, capturedAt: startAt });
  const ticks = tasks.filter((_, index) => index % 2 === 0);
  const ops = [
    op(0, 'workday.start', { workdayId }),
    op(0, 'call.start', { workdayId, clientName, address: '12 quai Saint-Michel, Besançon', tasks, loc: loc(10) }),
    ...ticks.map(({ id, title }) => op(5, 'task.check', { taskId: id, title, done: true })),
    op(6, 'comment.add', { commentId: randomUUID(), text: 'Alarm code is under the mat' }),
    op(30, 'call.pause', { loc: loc(900) }),
    op(40, 'call.resume'),
    op(60, 'call.finish', { loc: loc(10) }),
  ];
  return { callId, ops, op };
}

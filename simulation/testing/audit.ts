import { isDeepStrictEqual } from 'node:util';
import { isWorkOp } from '@domain/work/ops';
import { isUnanswered } from '@/services/sync/queueEntry';
import { loadWorkSnapshot } from '../../server/workdays/workSnapshot';
import { loadDays, selectDays } from '../../server/workdays/workStore';
import type { Phone } from './phone';
import type { World } from './world';

const asStored = (value: unknown) => JSON.parse(JSON.stringify(value));

const storedMessages = async (sql) =>
  (await sql.selectFrom('messages').select('record').orderBy('seq').execute()).map((row) => JSON.parse(row.record));

/** How many times each op's own mark stands in the records. Ticks, adjustments and edits leave none. */
async function marksOnServer({ server }: World) {
  const { sql } = server.context.database;
  const days = await loadDays(sql, selectDays(sql));
  const messages = await storedMessages(sql);
  const marks = [
    ...messages.map((message) => message.text),
    ...days.flatMap((day) => [
      ...day.opIds,
      ...day.lateEntries.map((entry) => entry.id),
      ...day.calls.flatMap((call) => [...call.steps, ...call.comments].map(({ id }) => id)),
    ]),
  ];
  return (mark: string) => marks.filter((found) => found === mark).length;
}

/** Every action that a phone showed as done was answered, was not rejected, and stands once. */
export async function auditServer(world: World) {
  const timesStored = await marksOnServer(world);
  for (const { op, answer, user } of world.shown.values()) {
    const about = `${user.displayName}'s ${op.kind}`;
    if (!answer) world.problems.push(`lost: ${about} was never answered`);
    if (answer?.verdict.status === 'rejected') world.problems.push(`rejected: ${about}, ${answer.verdict.code}`);
    const isMarked = op.kind === 'message.send' || (isWorkOp(op) && !['task.check', 'call.adjust'].includes(op.kind));
    if (!isMarked) continue;
    const times = timesStored(op.kind === 'message.send' ? op.payload.text : (op.payload.commentId ?? op.id));
    if (times !== 1) world.problems.push(`${times === 0 ? 'lost' : 'doubled'}: ${about}`);
  }
}

export async function auditPhone(world: World, { app, user }: Phone) {
  const { database, now } = world.server.context;
  if (app.account.queue.entries().some(isUnanswered)) world.problems.push(`stuck: ${user.displayName}'s queue`);
  if (user.role === 'admin') return;
  const { workdays } = await loadWorkSnapshot(database.sql, user.id, now());
  if (!isDeepStrictEqual(asStored(app.account.work.days()), workdays)) world.problems.push('differs: workdays');
  const stored = (await storedMessages(database.sql)).filter((message) => message.threadId === user.id);
  const { messages, outgoing } = app.messaging.thread(user.id);
  const texts = (list) => list.map((message) => message.text);
  if (outgoing.length > 0 || !isDeepStrictEqual(texts(messages), texts(stored)))
    world.problems.push('differs: messages');
}

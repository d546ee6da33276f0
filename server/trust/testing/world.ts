import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addDays, dateAt } from '@domain/time/calendar';
import { MINUTE_MS, shiftInstant } from '@domain/time/instants';
import type { Company, Person } from '../../testing/company';
import { signaturePng } from '../../testing/signaturePng';

/** In every text of the owner's, so that a leak shows in any answer. */
export const PRIVATE = 'Confidential';
export const SMALL_PNG = signaturePng(0, 8, 8);

export type World = Awaited<ReturnType<typeof buildWorld>>;

/** A new employee, the owner, with one record of each sort and a call in each state. */
export async function buildWorld(company: Company, admin: Person, colleague: Person) {
  const owner = await company.addPerson('employee', `${PRIVATE} Owner`);
  const today = dateAt(company.now(), 'Europe/Paris');
  const [workdayId, assignmentId, signedId, finishedId, pausedId, callId] = Array.from({ length: 6 }, () =>
    randomUUID(),
  );
  const tasks = [{ id: 'bins', title: `${PRIVATE} task` }];
  const job = { userId: owner.id, clientName: `${PRIVATE} client`, address: `${PRIVATE} street`, tasks };
  const repeat = { ...job, repeatId: randomUUID(), from: addDays(today, 1), weekdays: [1, 4], everyWeeks: 1 };
  const [signatureUrl, unusedSignatureUrl] = [
    await owner.uploadSignature(signedId, SMALL_PNG),
    await owner.uploadSignature(finishedId, SMALL_PNG),
  ];

  let minutesAgo = 60;
  const op = (kind: string, payload: object) =>
    company.op(kind, payload, shiftInstant(company.now(), -MINUTE_MS * minutesAgo--));
  const start = (id: string) => op('call.start', { callId: id, workdayId, clientName: job.clientName, tasks });
  const results = [
    ...(await admin.sync(op('assignment.save', { ...job, assignmentId, date: today }), op('repeat.save', repeat))),
    ...(await owner.sync(
      op('workday.start', { workdayId }),
      start(signedId),
      op('call.finish', { callId: signedId }),
      op('call.validate', { callId: signedId, rating: 5, signatureUrl, strokePoints: 40 }),
      start(finishedId),
      op('call.finish', { callId: finishedId }),
      start(pausedId),
      op('call.pause', { callId: pausedId }),
      start(callId),
      op('message.send', { threadId: owner.id, clientTempId: randomUUID(), text: `${PRIVATE} message` }),
    )),
    await admin.send('message.send', { threadId: owner.id, clientTempId: randomUUID(), text: `${PRIVATE} reply` }),
  ];
  expect(results.filter(({ status }) => status !== 'ok')).toEqual([]);
  const { assignments } = (await owner.get(`/assignments?from=${today}&to=${addDays(today, 8)}&userId=${owner.id}`))
    .body;
  const updatedAt = (isRepeat: boolean): string =>
    assignments.find(({ id }: { id: string }) => (id !== assignmentId) === isRepeat).updatedAt;

  return {
    ...{ owner, today, now: company.now(), job, repeat, signatureUrl, unusedSignatureUrl },
    ...{ workdayId, assignmentId, signedId, finishedId, pausedId, callId },
    colleagueId: colleague.id,
    assignmentUpdatedAt: updatedAt(false),
    repeatUpdatedAt: updatedAt(true),
  };
}

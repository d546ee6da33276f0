import { randomUUID } from 'node:crypto';
import type { OpKind } from '@domain/ops';
import { addDays } from '@domain/time/calendar';
import type { World } from './world';

/** `ignored` is answered ok and changes nothing. Anything else but `applied` is the code of a rejection. */
export type OpOutcome = 'applied' | 'ignored' | (string & {});

export interface OpRow {
  /** With every optional field, and ids from the owner's records. */
  payload(world: World): object;
  owner: OpOutcome;
  other: OpOutcome;
  admin: OpOutcome;
}

const OWN_WORK = { owner: 'applied', other: 'forbidden', admin: 'forbidden' };
const ADMINS = { owner: 'forbidden', other: 'forbidden', admin: 'applied' };
const OWNER_AND_ADMINS = { owner: 'applied', other: 'forbidden', admin: 'applied' };

const loc = (w: World) => ({ lat: 48.85, lng: 2.35, accuracyM: 12, label: 'Sample street', capturedAt: w.now });
const target = (w: World) => ({ assignmentId: w.assignmentId, baseUpdatedAt: w.assignmentUpdatedAt });
const following = (w: World) => ({
  repeatId: w.repeat.repeatId,
  from: addDays(w.today, 3),
  baseUpdatedAt: w.repeatUpdatedAt,
  includeEdited: true,
});
const message = (w: World) => ({ threadId: w.owner.id, clientTempId: randomUUID(), text: 'Sample message' });
const reason = 'Sample reason';

export const OP_TABLE: Record<OpKind, OpRow[]> = {
  'workday.start': [
    {
      ...OWN_WORK,
      owner: 'ignored',
      payload: (w) => ({ workdayId: w.workdayId, endedWorkdayId: randomUUID(), loc: loc(w) }),
    },
  ],
  'workday.end': [
    { ...OWN_WORK, payload: (w) => ({ workdayId: w.workdayId, statedEndAt: w.now, reason, noOpenCallSeen: true }) },
  ],
  'call.start': [
    {
      ...OWN_WORK,
      payload: (w) => ({
        ...w.job,
        userId: undefined,
        callId: randomUUID(),
        workdayId: w.workdayId,
        assignmentId: w.assignmentId,
        assignmentUpdatedAt: w.assignmentUpdatedAt,
        loc: loc(w),
      }),
    },
  ],
  'call.pause': [{ ...OWN_WORK, payload: (w) => ({ callId: w.callId }) }],
  'call.resume': [{ ...OWN_WORK, payload: (w) => ({ callId: w.pausedId }) }],
  'call.finish': [{ ...OWN_WORK, payload: (w) => ({ callId: w.callId, statedAt: w.now, reason }) }],
  'call.adjust': [
    {
      ...OWN_WORK,
      payload: (w) => ({ callId: w.finishedId, adjustedMinutes: 30, adjustReason: reason, seenComputedMinutes: 1 }),
    },
  ],
  'call.validate': [
    {
      ...OWN_WORK,
      payload: (w) => ({
        callId: w.finishedId,
        rating: 4,
        feedback: 'Sample feedback',
        signatureUrl: w.unusedSignatureUrl,
        strokePoints: 40,
        minutes: 1,
        tasks: [{ ...w.job.tasks[0], done: true, doneAt: w.now }],
      }),
    },
  ],
  'call.close': [{ ...OWN_WORK, payload: (w) => ({ callId: w.callId, reason: 'other', note: reason }) }],
  'task.check': [{ ...OWN_WORK, payload: (w) => ({ callId: w.callId, taskId: 'bins', title: 'Bins', done: true }) }],
  'comment.add': [{ ...OWN_WORK, payload: (w) => ({ callId: w.callId, commentId: randomUUID(), text: 'Sample' }) }],

  'assignment.save': [
    { ...ADMINS, payload: (w) => ({ ...w.job, ...target(w), date: w.today, startTime: '09:00', notes: 'Sample' }) },
  ],
  'assignment.delete': [{ ...ADMINS, payload: target }],
  'assignment.move': [{ ...ADMINS, payload: (w) => ({ assignments: [target(w)], userId: w.colleagueId }) }],
  'assignment.cancel': [{ ...ADMINS, payload: (w) => ({ assignments: [target(w)] }) }],
  'assignment.seen': [
    {
      owner: 'applied',
      other: 'ignored',
      admin: 'ignored',
      payload: (w) => ({ seen: [{ assignmentId: w.assignmentId, updatedAt: w.assignmentUpdatedAt }] }),
    },
  ],
  'repeat.save': [
    {
      ...ADMINS,
      payload: (w) => ({
        ...w.repeat,
        ...following(w),
        until: addDays(w.today, 90),
        startTime: '09:00',
        notes: 'Sample',
      }),
    },
  ],
  'repeat.end': [{ ...ADMINS, payload: following }],

  'message.send': [{ ...OWNER_AND_ADMINS, payload: (w) => ({ ...message(w), callId: w.callId }) }],
  'message.broadcast': [
    { ...ADMINS, payload: (w) => ({ threadIds: [w.owner.id], clientTempId: randomUUID(), text: 'Sample' }) },
  ],
  'thread.read': [{ ...OWNER_AND_ADMINS, payload: (w) => ({ threadId: w.owner.id, seq: 2 }) }],

  'user.create': [
    {
      ...ADMINS,
      payload: () => ({
        userId: randomUUID(),
        email: `${randomUUID()}@example.com`,
        displayName: 'Sample',
        role: 'admin',
        locale: 'fr',
      }),
    },
  ],
  'user.update': [
    { ...OWNER_AND_ADMINS, payload: (w) => ({ userId: w.owner.id, locale: 'fr', messageMails: false }) },
    { ...ADMINS, payload: (w) => ({ userId: w.owner.id, role: 'admin' }) },
    {
      ...ADMINS,
      payload: (w) => ({ userId: w.owner.id, email: `${randomUUID()}@example.com`, displayName: 'Sample' }),
    },
    { ...ADMINS, payload: (w) => ({ userId: w.owner.id, active: false }) },
  ],
};

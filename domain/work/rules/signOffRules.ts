import type { Instant } from '../../fields';
import type { OpOf } from '../../ops';
import { adjustmentFault, maxAdjustedMinutes } from '../adjustment';
import { billedMinutes } from '../callFacts';
import type { CallTask } from '../fields';
import type { Workday } from '../records';
import { stepTime, withCall, withStep, type CallScene } from './callChange';
import { accept, keepLate, refuse, settle, type RuleResult } from './rule';

/** A moved time or a second phone can make the server count other minutes than the phone honestly showed. */
const mayDifferFromPhone = (day: Workday): boolean => day.clockSuspect || day.lateWork;

/** A clock put right after the tap changes the recorded minutes under a decision already made. Admins are told. */
function notingSeenMinutes({ day, call }: CallScene, seenComputedMinutes: number | undefined): Workday {
  const isUnexplained = (seenComputedMinutes ?? call.computedMinutes) !== call.computedMinutes && !day.lateWork;
  return isUnexplained ? { ...day, clockSuspect: true } : day;
}

export function adjustCall(scene: CallScene, op: OpOf<'call.adjust'>): RuleResult {
  const { call } = scene;
  const { adjustedMinutes, adjustReason, seenComputedMinutes } = op.payload;
  if (call.status !== 'awaiting_signoff') return refuse('call_not_finished');
  const recorded = seenComputedMinutes ?? call.computedMinutes;
  const fault = adjustmentFault(recorded, adjustedMinutes, adjustReason);
  if (fault) return refuse(fault);

  const adjustment =
    adjustedMinutes === recorded
      ? { adjustedMinutes: undefined, adjustReason: undefined }
      : { adjustedMinutes, adjustReason };
  return accept(withCall(notingSeenMinutes(scene, seenComputedMinutes), { ...call, ...adjustment }));
}

/** The list that the client saw. A tick that the server already has keeps its time. */
function signedTasks(seen: CallTask[], stored: CallTask[], signedAt: Instant): CallTask[] {
  const tickedAt = new Map(stored.map((task) => [task.id, task.doneAt]));
  return seen.map(({ id, title, done, doneAt }) =>
    done ? { id, title, done, doneAt: tickedAt.get(id) ?? doneAt ?? signedAt } : { id, title, done },
  );
}

const wording = (tasks: CallTask[]): string => JSON.stringify(tasks.map(({ id, title, done }) => [id, title, done]));

/** Ticks from another phone that the signed list lacks, as the ops that made them. */
function ticksLeftOut({ call }: CallScene, signed: CallTask[], op: OpOf<'call.validate'>): OpOf<'task.check'>[] {
  const signedAsDone = new Set(signed.filter((task) => task.done).map((task) => task.id));
  return call.tasks
    .filter((task) => task.done && !signedAsDone.has(task.id))
    .map(({ id: taskId, title, doneAt }) => ({
      id: `${op.id}:${taskId}`,
      kind: 'task.check',
      payload: { callId: call.id, taskId, title, done: true },
      createdAt: doneAt ?? op.createdAt,
    }));
}

export function validateCall(scene: CallScene, op: OpOf<'call.validate'>): RuleResult {
  const { call, context } = scene;
  const day = notingSeenMinutes(scene, op.payload.seenComputedMinutes);
  const { rating, feedback, signatureUrl, minutes = billedMinutes(call) } = op.payload;
  if (call.status !== 'awaiting_signoff') return refuse('call_not_finished');
  if (context.server?.hasSignature(call.id, signatureUrl) === false) return refuse('signature_invalid');
  if (minutes > maxAdjustedMinutes(call.computedMinutes) && !mayDifferFromPhone(day)) {
    return refuse('minutes_out_of_range');
  }

  const validatedAt = stepTime(scene, op).at;
  const tasks = op.payload.tasks ? signedTasks(op.payload.tasks, call.tasks, validatedAt) : call.tasks;
  const isAdjusted = minutes !== call.computedMinutes;
  const signed = {
    ...call,
    tasks,
    rating,
    feedback: feedback || undefined,
    signatureUrl,
    validatedAt,
    adjustedMinutes: isAdjusted ? minutes : undefined,
    adjustReason: isAdjusted ? call.adjustReason : undefined,
  };
  const validated = withStep({ context, day, call: signed }, op, 'validated');

  const leftOut = ticksLeftOut(scene, tasks, op);
  if (leftOut.length > 0 || minutes !== billedMinutes(call)) {
    return keepLate('signed_version_kept', { ...validated, lateEntries: [...day.lateEntries, ...leftOut] });
  }
  return wording(tasks) === wording(call.tasks) ? accept(validated) : settle('signed_version_kept', validated);
}

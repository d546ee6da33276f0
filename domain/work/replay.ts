import { applyWorkOp } from './applyWorkOp';
import type { WorkOp } from './ops';
import type { Workday } from './records';
import type { WorkContext } from './rules/rule';

function heldIds(days: readonly Workday[]): Set<string> {
  return new Set(
    days.flatMap((day) => [
      ...day.opIds,
      ...day.lateEntries.map((entry) => entry.id),
      ...day.calls.flatMap((call) => call.steps.map((step) => step.id)),
      ...day.calls.flatMap((call) => call.comments.map((comment) => call.id + comment.id)),
    ]),
  );
}

/**
 * Drops the ops that the snapshot already holds, as it does when their answer was lost. Ticks and adjustments leave
 * no id behind, but a call's ops arrive in order: one that is held vouches for those before it.
 */
function notYetHeld(ops: readonly WorkOp[], held: Set<string>): WorkOp[] {
  const vouchedCalls = new Set<string>();
  return [...ops]
    .reverse()
    .filter((op) => {
      const isHeld = held.has(op.kind === 'comment.add' ? op.payload.callId + op.payload.commentId : op.id);
      if (!('callId' in op.payload)) return !isHeld;
      if (isHeld) vouchedCalls.add(op.payload.callId);
      return !vouchedCalls.has(op.payload.callId);
    })
    .reverse();
}

export type WorkReplay = (ops: readonly WorkOp[]) => readonly Workday[];

/** Replays ops over a snapshot. It resumes where the last list and this one part, so a tap costs one rule. */
export function createWorkReplay(snapshot: readonly Workday[], context: WorkContext): WorkReplay {
  const held = heldIds(snapshot);
  const trail: { op: WorkOp; days: readonly Workday[] }[] = [];
  const latest = (): readonly Workday[] => trail[trail.length - 1]?.days ?? snapshot;

  return (ops) => {
    const toApply = notYetHeld(ops, held);
    const parting = trail.findIndex((done, index) => done.op !== toApply[index]);
    if (parting >= 0) trail.length = parting;
    for (const op of toApply.slice(trail.length)) trail.push({ op, days: applyWorkOp(latest(), op, context).days });
    return latest();
  };
}

import type { Verdict } from '../ops';
import { isOpen } from './callFacts';
import type { CallOp, WorkOp } from './ops';
import type { ServiceCall, Workday } from './records';
import { setAside, type CallScene } from './rules/callChange';
import { addComment, checkTask } from './rules/noteRules';
import { refuse, UNCHANGED, type RuleResult, type WorkContext } from './rules/rule';
import { adjustCall, validateCall } from './rules/signOffRules';
import { startCall } from './rules/startCall';
import { closeCall, finishCall, pauseCall, resumeCall } from './rules/stepRules';
import { endedProvisionally, endWorkday, startWorkday } from './rules/workdayRules';

export function findCall(days: readonly Workday[], callId: string): { day: Workday; call: ServiceCall } | undefined {
  for (const day of days) {
    const call = day.calls.find(({ id }) => id === callId);
    if (call) return { day, call };
  }
  return undefined;
}

function changeCall(scene: CallScene, op: CallOp): RuleResult {
  if (op.kind === 'comment.add') return addComment(scene, op);
  if (!isOpen(scene.call)) return setAside('call_locked', scene.day, op);
  switch (op.kind) {
    case 'call.pause':
      return pauseCall(scene, op);
    case 'call.resume':
      return resumeCall(scene, op);
    case 'call.finish':
      return finishCall(scene, op);
    case 'call.adjust':
      return adjustCall(scene, op);
    case 'call.validate':
      return validateCall(scene, op);
    case 'call.close':
      return closeCall(scene, op);
    case 'task.check':
      return checkTask(scene, op);
  }
}

function runRule(days: readonly Workday[], op: WorkOp, context: WorkContext): RuleResult {
  if (op.kind === 'workday.start') return startWorkday(days, op, context);
  if (op.kind === 'workday.end') return endWorkday(days, op, context);
  const found = findCall(days, op.payload.callId);
  if (op.kind === 'call.start') return found ? UNCHANGED : startCall(days, op, context);
  return found ? changeCall({ ...found, context }, op) : refuse('unknown_call');
}

export interface WorkOutcome {
  verdict: Verdict;
  /** The same array when nothing changed. Untouched days and calls keep their identity. */
  days: readonly Workday[];
}

/** What one op does to one person's days. The phone and the server both run this. */
export function applyWorkOp(days: readonly Workday[], op: WorkOp, context: WorkContext): WorkOutcome {
  const { verdict, changed } = runRule(days, op, context);
  if (changed.length === 0) return { verdict, days };
  const byId = new Map(days.map((day) => [day.id, day]));
  for (const day of changed) byId.set(day.id, day.provisionalEnd ? endedProvisionally(day) : day);
  return { verdict, days: [...byId.values()] };
}

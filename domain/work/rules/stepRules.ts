import type { OpOf } from '../../ops';
import { earlierOf, laterOf } from '../../time/instants';
import { lastWorkOnCall } from '../activity';
import { isSufficientReason } from '../adjustment';
import { MAX_RECORD_ENTRIES } from '../limits';
import { setAside, stepTime, withStep, type CallScene } from './callChange';
import { accept, refuse, settle, type RuleResult } from './rule';

export function pauseCall(scene: CallScene, op: OpOf<'call.pause'>): RuleResult {
  if (scene.call.status !== 'in_progress') return setAside('call_moved_on', scene.day, op);
  return accept(withStep(scene, op, 'pause'));
}

export function resumeCall(scene: CallScene, op: OpOf<'call.resume'>): RuleResult {
  if (scene.call.status !== 'paused') return setAside('call_moved_on', scene.day, op);
  if (scene.call.steps.length >= MAX_RECORD_ENTRIES) return refuse('record_full');
  return accept(withStep(scene, op, 'resume'));
}

export function finishCall(scene: CallScene, op: OpOf<'call.finish'>): RuleResult {
  const { statedAt, reason } = op.payload;
  if (scene.call.status === 'awaiting_signoff') return setAside('call_moved_on', scene.day, op);
  if (!statedAt) return accept(withStep(scene, op, 'finish'));
  if (!isSufficientReason(reason)) return refuse('reason_required');

  const tappedAt = stepTime(scene, op).at;
  const wantedAt = earlierOf(statedAt, tappedAt);
  const at = laterOf(wantedAt, earlierOf(lastWorkOnCall(scene.call), tappedAt));
  const finished = withStep(scene, op, 'finish', { at, stated: { tappedAt, reason } });
  return at === wantedAt ? accept(finished) : settle('stated_time_moved', finished);
}

export function closeCall(scene: CallScene, op: OpOf<'call.close'>): RuleResult {
  const { reason, note } = op.payload;
  if (reason === 'other' && !note) return refuse('note_required');
  const call = { ...scene.call, closeReason: reason, closeNote: note || undefined };
  return accept(withStep({ ...scene, call }, op, 'closed'));
}

import type { OpOf } from '../../ops';
import { isOpen } from '../callFacts';
import type { CallTask } from '../fields';
import { MAX_RECORD_ENTRIES } from '../limits';
import type { CallComment } from '../records';
import { unticked } from '../taskEdits';
import { withCall, type CallScene } from './callChange';
import { accept, keepLate, notingClock, possibleTime, refuse, settle, UNCHANGED, type RuleResult } from './rule';

export function checkTask({ day, call, context }: CallScene, op: OpOf<'task.check'>): RuleResult {
  const { taskId, title, done } = op.payload;
  const stored = call.tasks.find((task) => task.id === taskId);
  if (!stored && !call.assignmentId) return refuse('invalid_op');
  if (done === (stored?.done ?? false)) return UNCHANGED;
  if (!stored && call.tasks.length >= MAX_RECORD_ENTRIES) return refuse('record_full');

  const time = possibleTime(op.createdAt, context);
  // A tick beats an edit made meanwhile: a renamed or removed task comes back as the employee saw it.
  const marked: CallTask = stored?.done ? unticked(stored) : { id: taskId, title, done, doneAt: time.at };
  const tasks = stored ? call.tasks.map((task) => (task === stored ? marked : task)) : [...call.tasks, marked];
  const changed = notingClock(withCall(day, { ...call, tasks }), time);
  return stored?.title === marked.title ? accept(changed) : settle('task_kept', changed);
}

/** Comments are internal and no part of what the client signs, so a late one still joins its call. */
export function addComment({ day, call, context }: CallScene, op: OpOf<'comment.add'>): RuleResult {
  const { commentId, text } = op.payload;
  if (call.comments.some((comment) => comment.id === commentId)) return UNCHANGED;
  if (call.comments.length >= MAX_RECORD_ENTRIES) return refuse('record_full');

  const time = possibleTime(op.createdAt, context);
  const comment: CallComment = {
    id: commentId,
    callId: call.id,
    authorId: context.userId,
    authorName: context.userName,
    text,
    createdAt: time.at,
    late: isOpen(call) ? undefined : true,
  };
  const changed = notingClock(withCall(day, { ...call, comments: [...call.comments, comment] }), time);
  return comment.late ? keepLate('call_locked', changed) : accept(changed);
}

import type { PayloadOf } from '../../ops';
import { spanOf } from '../occurrences';
import type { Assignment, Removal, RepeatSpan, Schedule } from '../records';

type Seen = PayloadOf<'assignment.seen'>;

/** Seeing one occurrence is seeing the change to its repeat. A version later than the one seen stays marked. */
export function markSeen(schedule: Schedule, { seen }: Seen, userId: string): Schedule {
  const cleared = new Set<Assignment | RepeatSpan>();
  for (const { assignmentId, updatedAt } of seen) {
    const record = schedule.assignments.find(({ id }) => id === assignmentId) ?? spanOf(schedule, assignmentId);
    if (record?.unseen && record.userId === userId && record.updatedAt <= updatedAt) cleared.add(record);
  }
  if (cleared.size === 0) return schedule;
  const clear = <Record extends Assignment | RepeatSpan>(record: Record): Record =>
    cleared.has(record) ? { ...record, unseen: undefined } : record;
  const { spans, assignments, deletions } = schedule;
  return { spans: spans.map(clear), assignments: assignments.map(clear), deletions };
}

export function isRemovalSeen(removal: Removal, { seen }: Seen): boolean {
  return seen.some((one) => one.assignmentId === removal.assignmentId && one.updatedAt >= removal.removedAt);
}

import type { LocalDate } from '../fields';
import { applyScheduleOp } from './applyScheduleOp';
import type { ScheduleOp } from './ops';
import { progressFor } from './progress';
import type { Assignment, ScheduleSnapshot } from './records';
import { isRemovalSeen } from './rules/seenRule';

/** A snapshot as it will be once these ops, oldest first, have reached the server. */
export function replaySchedule(
  snapshot: ScheduleSnapshot,
  ops: readonly ScheduleOp[],
  actorId: string,
  today: LocalDate,
): ScheduleSnapshot {
  const isStarted = (assignment: Assignment): boolean => progressFor(assignment, snapshot.progress) !== undefined;
  const context = { actorId, today, isStarted, calledIds: Object.keys(snapshot.progress) };
  return ops.reduce(
    (current, op) => ({
      ...current,
      ...applyScheduleOp(current, op, context).schedule,
      removals: current.removals.filter((one) => op.kind !== 'assignment.seen' || !isRemovalSeen(one, op.payload)),
    }),
    snapshot,
  );
}

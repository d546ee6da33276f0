import { isScheduleOp, type ScheduleOp } from '@domain/schedule/ops';
import { progressFor, statesAt, type AssignmentState } from '@domain/schedule/progress';
import type { Assignment, Progress, ScheduleSnapshot } from '@domain/schedule/records';
import { replaySchedule } from '@domain/schedule/replay';
import { useAccount } from '@/features/sync/useAccount';
import { useCompanyTime, useLive, useToday } from '@/features/sync/useCompanyTime';
import { useQueueEntries } from '@/features/sync/useQueue';
import type { ServerRead } from '@/features/sync/useServerRead';
import { isNewerThan, type QueueEntry } from '@/services/sync/queueEntry';

/** An assignment as it stands now. */
export interface Entry {
  assignment: Assignment;
  progress?: Progress;
  state: AssignmentState;
}

/** An edit that met a conflict wrote nothing, so it is not shown as done. */
function opsToReplay(entries: readonly QueueEntry[], mark: number): ScheduleOp[] {
  return entries
    .filter((entry) => isNewerThan(entry, mark) && entry.answer?.verdict.status !== 'conflict')
    .map((entry) => entry.op)
    .filter(isScheduleOp);
}

/** The read with this device's waiting changes on top. */
export function useReplayed({ data, mark }: ServerRead<ScheduleSnapshot>): ScheduleSnapshot | undefined {
  const { userId } = useAccount();
  const today = useToday();
  const ops = opsToReplay(useQueueEntries(), mark);
  return data && replaySchedule(data, ops, userId, today);
}

export function useEntries(assignments: Assignment[], progressById: Record<string, Progress> = {}): Entry[] {
  const minute = useLive((now) => `${now.slice(0, 16)}:00.000Z`);
  const stateOf = statesAt(minute, useCompanyTime().timeZone);
  return assignments.map((assignment) => {
    const progress = progressFor(assignment, progressById);
    return { assignment, progress, state: stateOf(assignment, progress) };
  });
}

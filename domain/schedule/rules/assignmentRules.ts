import type { Instant, LocalDate } from '../../fields';
import { conflict, OK, rejected, type PayloadOf } from '../../ops';
import { isSameJob, jobOf, unseenAfter } from '../job';
import { findAssignment } from '../occurrences';
import type { Target } from '../ops';
import type { Assignment, Job, Schedule, Version } from '../records';
import {
  expectsRecord,
  isStale,
  mayAssign,
  nextVersion,
  withRecords,
  type ScheduleContext,
  type ScheduleOutcome,
} from './rule';

function rewritten(
  current: Assignment | undefined,
  content: Job & { id: string; date: LocalDate },
  version: Version,
  context: ScheduleContext,
): Assignment {
  return {
    id: content.id,
    date: content.date,
    ...jobOf(content),
    ...version,
    createdBy: current?.createdBy ?? context.actorId,
    unseen: unseenAfter(current, content),
    repeatId: current?.repeatId,
    editedAlone: current?.repeatId ? true : undefined,
  };
}

export function saveAssignment(
  schedule: Schedule,
  payload: PayloadOf<'assignment.save'>,
  context: ScheduleContext,
): ScheduleOutcome {
  const { assignmentId: id, baseUpdatedAt: base } = payload;
  const current = findAssignment(schedule, id);
  const version = current ?? schedule.deletions.find((deletion) => deletion.id === id);
  if (current?.date === payload.date && isSameJob(current, payload)) return { verdict: OK, schedule };
  if (version ? isStale(version, base, context) : expectsRecord(base, context)) {
    return { verdict: conflict(current ? 'assignment_stale' : 'assignment_deleted'), schedule };
  }
  if (current?.userId !== payload.userId && !mayAssign(payload.userId, context)) {
    return { verdict: rejected('employee_unavailable'), schedule };
  }
  const saved = rewritten(current, { ...payload, id }, nextVersion(version, base, context), context);
  return { verdict: OK, schedule: withRecords(schedule, [saved]) };
}

export function deleteAssignment(schedule: Schedule, target: Target, context: ScheduleContext): ScheduleOutcome {
  const current = findAssignment(schedule, target.assignmentId);
  if (!current) return { verdict: OK, schedule };
  if (isStale(current, target.baseUpdatedAt, context)) return { verdict: conflict('assignment_stale'), schedule };
  const deletion = { id: current.id, ...nextVersion(current, target.baseUpdatedAt, context) };
  return { verdict: OK, schedule: withRecords(schedule, [], [deletion]) };
}

/** Moves assignments to `userId`, or cancels them when there is none. Those started or edited meanwhile stay. */
export function coverAssignments(
  schedule: Schedule,
  { assignments, userId }: { assignments: Target[]; userId?: string },
  context: ScheduleContext,
): ScheduleOutcome {
  if (userId && !mayAssign(userId, context)) return { verdict: rejected('employee_unavailable'), schedule };
  const bases = new Map<string, Instant | undefined>(assignments.map((one) => [one.assignmentId, one.baseUpdatedAt]));
  const found = [...bases.keys()].flatMap((id) => findAssignment(schedule, id) ?? []);
  const pending = found.filter((one) => one.userId !== userId);
  const free = pending.filter((one) => !context.isStarted(one) && !isStale(one, bases.get(one.id), context));
  const versionOf = (one: Assignment): Version => nextVersion(one, bases.get(one.id), context);

  const moved = userId ? free.map((one) => rewritten(one, { ...one, userId }, versionOf(one), context)) : [];
  const cancelled = userId ? [] : free.map((one) => ({ id: one.id, ...versionOf(one) }));
  const isPartial = free.length < pending.length || (!!userId && found.length < bases.size);
  return { verdict: isPartial ? conflict('cover_partial') : OK, schedule: withRecords(schedule, moved, cancelled) };
}

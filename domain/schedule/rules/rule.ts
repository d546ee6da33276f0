import type { Instant, LocalDate } from '../../fields';
import type { Verdict } from '../../ops';
import { laterOf, shiftInstant, toInstant } from '../../time/instants';
import type { Assignment, Deletion, Schedule, Version } from '../records';

export interface ScheduleContext {
  actorId: string;
  today: LocalDate;
  /** Whether the assignment's own employee has started a call from it. */
  isStarted(assignment: Assignment): boolean;
  /** Absent on a phone, which holds only part of the schedule and so cannot judge an edit. */
  server?: { now: Instant; isActiveEmployee(userId: string): boolean };
}

export interface ScheduleOutcome {
  verdict: Verdict;
  /** The same object when nothing changed. Untouched records keep their identity. */
  schedule: Schedule;
}

/** The `updatedAt` of a record that a phone has made and the server has not yet answered for. */
export const UNSENT: Instant = toInstant(0);

/** Whether somebody else has written since `base`. One's own writes never count, however many there were. */
export function othersWroteSince(current: Version, base: Instant | undefined, actorId: string): boolean {
  const othersAt = current.updatedBy === actorId ? current.othersUpdatedAt : current.updatedAt;
  return !!base && !!othersAt && base < othersAt;
}

export function isStale(current: Version, base: Instant | undefined, context: ScheduleContext): boolean {
  return !!context.server && othersWroteSince(current, base, context.actorId);
}

/** Whether the edit began from a record that the server once had. */
export function expectsRecord(base: Instant | undefined, context: ScheduleContext): boolean {
  return !!context.server && !!base && base !== UNSENT;
}

export function mayAssign(userId: string, context: ScheduleContext): boolean {
  return context.server?.isActiveEmployee(userId) ?? true;
}

/** Only the server makes versions. A phone keeps the one its edit began from, for the next edit to name too. */
export function nextVersion(
  current: Version | undefined,
  base: Instant | undefined,
  context: ScheduleContext,
): Version {
  const { actorId, server } = context;
  if (!server) return { updatedAt: base ?? UNSENT, updatedBy: actorId };
  return {
    updatedAt: current ? laterOf(server.now, shiftInstant(current.updatedAt, 1)) : server.now,
    updatedBy: actorId,
    othersUpdatedAt: current?.updatedBy === actorId ? current.othersUpdatedAt : current?.updatedAt,
  };
}

/** The schedule with these records in place of whatever had their ids. */
export function withRecords(schedule: Schedule, assignments: Assignment[], deletions: Deletion[] = []): Schedule {
  const ids = new Set([...assignments, ...deletions].map(({ id }) => id));
  if (ids.size === 0) return schedule;
  return {
    spans: schedule.spans,
    assignments: [...schedule.assignments.filter(({ id }) => !ids.has(id)), ...assignments],
    deletions: [...schedule.deletions.filter(({ id }) => !ids.has(id)), ...deletions],
  };
}

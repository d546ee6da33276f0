import type { LocalDate } from '../../fields';
import { conflict, OK, rejected, type PayloadOf } from '../../ops';
import { addDays } from '../../time/calendar';
import { jobOf, unseenAfter } from '../job';
import { slotOf, stemOf } from '../occurrenceId';
import { findAssignment, nextDates, patternOf } from '../occurrences';
import type { Assignment, RepeatSpan, Schedule } from '../records';
import { expectsRecord, isStale, mayAssign, nextVersion, type ScheduleContext, type ScheduleOutcome } from './rule';

type Following = PayloadOf<'repeat.end'>;

export interface RepeatContext extends ScheduleContext {
  /** The ids from which somebody has started a call. They need not all be this repeat's. */
  calledIds: string[];
}

/** The past is never rewritten, however long the op waited on a phone. */
const firstChangedDate = ({ from }: Following, { today }: ScheduleContext): LocalDate => (from > today ? from : today);

const spansOf = ({ spans }: Schedule, repeatId: string): RepeatSpan[] =>
  spans.filter((span) => span.repeatId === repeatId);

/** Ends the repeat before the change takes effect, and keeps as assignments of their own the occurrences it spares. */
function cut(schedule: Schedule, change: Following, whole: RepeatSpan['whole'], context: RepeatContext): Schedule {
  const from = firstChangedDate(change, context);
  const isFollowing = (one: Assignment): boolean =>
    one.repeatId === change.repeatId && (slotOf(one.id)?.date ?? '') >= from;
  const rejoins = (one: Assignment): boolean => {
    if (!isFollowing(one) || one.date < context.today || context.isStarted(one)) return false;
    const isOpened = one.id === change.opened?.assignmentId && !isStale(one, change.opened.baseUpdatedAt, context);
    return isOpened || change.includeEdited === true;
  };
  const started = context.calledIds
    .flatMap((id) => findAssignment(schedule, id) ?? [])
    .filter((one) => isFollowing(one) && context.isStarted(one) && !schedule.assignments.includes(one))
    .map((one) => ({ ...one, unseen: undefined }));

  const lastDate = addDays(from, -1);
  const spans = schedule.spans.flatMap((span) => {
    if (span.repeatId !== change.repeatId) return span;
    return span.from < from ? { ...span, whole, until: span.until && span.until < from ? span.until : lastDate } : [];
  });
  const assignments = [...schedule.assignments.filter((one) => !rejoins(one)), ...started];
  return { spans, assignments, deletions: schedule.deletions };
}

/** Makes a repeat, or changes it from a date on. */
export function saveRepeat(
  schedule: Schedule,
  payload: PayloadOf<'repeat.save'>,
  context: RepeatContext,
): ScheduleOutcome {
  const { repeatId, baseUpdatedAt: base } = payload;
  const from = firstChangedDate(payload, context);
  const spans = spansOf(schedule, repeatId);
  const current = spans.find((span) => span.from <= from && from <= (span.until ?? from)) ?? spans[0];
  if (current ? isStale(current.whole, base, context) : expectsRecord(base, context)) {
    return { verdict: conflict(current ? 'assignment_stale' : 'assignment_deleted'), schedule };
  }
  if (current?.userId !== payload.userId && !mayAssign(payload.userId, context)) {
    return { verdict: rejected('employee_unavailable'), schedule };
  }
  const pattern = { ...patternOf(payload), from };
  const occurs = nextDates(pattern, from, 1).length > 0;
  if (!occurs && !current) return { verdict: rejected('repeat_empty'), schedule };

  const version = nextVersion(current?.whole, base, context);
  const whole = { ...version, until: payload.until };
  const span: RepeatSpan = {
    repeatId,
    stem: stemOf(repeatId),
    ...jobOf(payload),
    ...pattern,
    ...version,
    whole,
    createdBy: current?.createdBy ?? context.actorId,
    unseen: unseenAfter(current, payload),
  };
  const before = cut(schedule, payload, whole, context);
  return { verdict: OK, schedule: occurs ? { ...before, spans: [...before.spans, span] } : before };
}

export function endRepeat(schedule: Schedule, payload: Following, context: RepeatContext): ScheduleOutcome {
  const [current] = spansOf(schedule, payload.repeatId);
  if (current && isStale(current.whole, payload.baseUpdatedAt, context)) {
    return { verdict: conflict('assignment_stale'), schedule };
  }
  const lastDate = addDays(firstChangedDate(payload, context), -1);
  const until = current?.whole.until && current.whole.until < lastDate ? current.whole.until : lastDate;
  const whole = { ...nextVersion(current?.whole, payload.baseUpdatedAt, context), until };
  return { verdict: OK, schedule: cut(schedule, payload, whole, context) };
}

import type { LocalDate } from '@domain/fields';
import type { Job } from '@domain/schedule/records';
import { othersWroteSince } from '@domain/schedule/rules/rule';
import type { Action } from '@/services/sync/recorder';
import type { Subject } from './editorSubject';
import { plannedDates, typedTime, type EditorValues } from './editorValues';

/** The version that another admin has stored since the typing began, if there is one. */
export function theirVersion(values: EditorValues, { entry, repeat }: Subject, actorId: string): Job | undefined {
  if (values.repeats && repeat && othersWroteSince(repeat.span.whole, values.repeatBase, actorId)) return repeat.span;
  return entry && othersWroteSince(entry.assignment, values.base, actorId) ? entry.assignment : undefined;
}

/** The ops of Save. They name the versions now on screen, so call it once any `theirVersion` has been shown. */
export function saveActions(values: EditorValues, { entry, repeat }: Subject, today: LocalDate): Action[] {
  const { assignmentId, userId, clientName, address, tasks, notes, date, weekdays } = values;
  const job = { userId, clientName, address, tasks, notes, startTime: typedTime(values.startTime) };
  const target = { assignmentId, baseUpdatedAt: entry?.assignment.updatedAt };
  const saveOne: Action = { kind: 'assignment.save', payload: { ...target, ...job, date } };
  if (!values.repeats) return [saveOne];

  const repeated = { ...job, weekdays, everyWeeks: Number(values.everyWeeks), until: values.until || undefined };
  if (repeat) {
    const { repeatId, whole } = repeat.span;
    const change = { repeatId, from: repeat.slotDate, baseUpdatedAt: whole.updatedAt, opened: target };
    return [{ kind: 'repeat.save', payload: { ...change, ...repeated, includeEdited: values.includeEdited } }];
  }
  const { repeatId } = values;
  const createFrom = (from: LocalDate): Action => ({ kind: 'repeat.save', payload: { repeatId, from, ...repeated } });
  const [first = date, second] = plannedDates(values, today) ?? [];
  if (!entry) return [createFrom(first)];
  // A single assignment that becomes a repeat stays as its first date, so that its employee is told of no removal.
  if (first === date) return second ? [saveOne, createFrom(second)] : [saveOne];
  return [createFrom(first), { kind: 'assignment.delete', payload: target }];
}

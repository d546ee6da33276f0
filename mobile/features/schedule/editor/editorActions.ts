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
  if (!values.repeats) return [{ kind: 'assignment.save', payload: { ...target, ...job, date } }];

  const repeated = { ...job, weekdays, everyWeeks: Number(values.everyWeeks), until: values.until || undefined };
  if (repeat) {
    const { repeatId, whole } = repeat.span;
    const change = { repeatId, from: repeat.slotDate, baseUpdatedAt: whole.updatedAt, opened: target };
    return [{ kind: 'repeat.save', payload: { ...change, ...repeated, includeEdited: values.includeEdited } }];
  }
  const [from = date] = plannedDates(values, today) ?? [];
  const create: Action = { kind: 'repeat.save', payload: { repeatId: values.repeatId, from, ...repeated } };
  return entry ? [create, { kind: 'assignment.delete', payload: target }] : [create];
}

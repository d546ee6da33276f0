import { z } from 'zod';
import type { Instant, LocalDate } from '@domain/fields';
import { nextDates, patternOf } from '@domain/schedule/occurrences';
import { jobSchema, rhythmSchema } from '@domain/schedule/ops';
import { pastedTasks } from '@domain/schedule/pastedTasks';
import { isBlank } from '@domain/text';
import { parseClockTime } from '@domain/time/typed';
import type { Task } from '@domain/work/fields';

/** What the editor holds, as typed. It is also the stored draft. */
export interface EditorValues {
  assignmentId: string;
  repeatId: string;
  /** The versions of the assignment and of its repeat from which the typing began. */
  base?: Instant;
  repeatBase?: Instant;
  userId: string;
  date: LocalDate;
  clientName: string;
  address: string;
  startTime: string;
  notes: string;
  tasks: Task[];
  /** Lines that are not tasks yet. Saving adds them. */
  newTasks: string;
  /** For an occurrence: "this and following". */
  repeats: boolean;
  weekdays: number[];
  everyWeeks: string;
  /** Empty for no end. */
  until: string;
  includeEdited: boolean;
}

export function withNewTasks({ tasks, newTasks }: EditorValues, newId: () => string): Task[] {
  return [...tasks, ...pastedTasks(newTasks).map((title) => ({ id: newId(), title }))];
}

/** Reads "8h30" and its like. What cannot be read is left for the schema to refuse. */
export const typedTime = (typed: string): string | undefined =>
  isBlank(typed) ? undefined : (parseClockTime(typed) ?? typed);

/**
 * The first dates of the repeat as typed, or undefined while its rhythm is not valid. A change keeps the weeks of the
 * occurrence it was made from (`slotDate`); a new repeat starts on the first chosen weekday that comes.
 */
export function plannedDates(values: EditorValues, today: LocalDate, slotDate?: LocalDate): LocalDate[] | undefined {
  const rhythm = rhythmSchema.safeParse({ weekdays: values.weekdays, everyWeeks: Number(values.everyWeeks) }).data;
  if (!rhythm) return undefined;
  const [firstDate = today] = nextDates(patternOf({ ...rhythm, everyWeeks: 1, from: values.date }), today, 1);
  return nextDates(patternOf({ ...rhythm, from: slotDate ?? firstDate, until: values.until || undefined }), today, 3);
}

/** The ops' own rules, applied to the typed values so that each fault shows beside its field. */
export function editorSchema(today: LocalDate, slotDate?: LocalDate): z.ZodType<EditorValues, EditorValues> {
  return z.custom<EditorValues>().superRefine((values, context) => {
    const job = jobSchema.safeParse({ ...values, startTime: typedTime(values.startTime) });
    const rhythm = values.repeats
      ? rhythmSchema.safeParse({ ...values, everyWeeks: Number(values.everyWeeks) })
      : undefined;
    for (const { path, message } of [job, rhythm].flatMap((result) => result?.error?.issues ?? [])) {
      context.addIssue({ code: 'custom', message, path: message === 'too_many_tasks' ? ['newTasks'] : path });
    }
    if (values.repeats && plannedDates(values, today, slotDate)?.length === 0) {
      context.addIssue({ code: 'custom', message: 'repeat_empty', path: ['until'] });
    }
  });
}

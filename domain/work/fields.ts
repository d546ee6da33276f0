import { z } from 'zod';
import { instantSchema } from '../fields';
import { lineSchema, textSchema } from '../text';
import { MAX_RECORD_ENTRIES, MAX_TASKS } from './limits';

export const clientNameSchema = lineSchema({
  min: 2,
  max: 80,
  blank: 'client_name_required',
  tooShort: 'client_name_too_short',
  tooLong: 'client_name_too_long',
});
export const addressSchema = lineSchema({ max: 200, tooLong: 'address_too_long' });
export const taskTitleSchema = lineSchema({ max: 120, blank: 'task_title_required', tooLong: 'task_title_too_long' });
export const commentSchema = textSchema({ max: 2_000, blank: 'comment_required', tooLong: 'comment_too_long' });
export const feedbackSchema = textSchema({ max: 1_000, tooLong: 'feedback_too_long' });
/** Whether a reason is needed depends on the record: see `isSufficientReason`. */
export const reasonSchema = textSchema({ max: 500, tooLong: 'reason_too_long' });
export const ratingSchema = z.int('rating_required').min(1, 'rating_required').max(5, 'rating_required');

export const geoPointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Null when the phone does not say. */
  accuracyM: z.number().min(0).nullable(),
  label: addressSchema.optional(),
  capturedAt: instantSchema,
});
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const taskSchema = z.object({ id: z.string().regex(/^[\w.:-]{1,64}$/), title: taskTitleSchema });
export type Task = z.infer<typeof taskSchema>;

export const callTaskSchema = taskSchema.extend({ done: z.boolean(), doneAt: instantSchema.optional() });
export type CallTask = z.infer<typeof callTaskSchema>;

const hasDistinctIds = (tasks: Task[]): boolean => new Set(tasks.map((task) => task.id)).size === tasks.length;

export const taskListSchema = z
  .array(taskSchema)
  .max(MAX_TASKS, 'too_many_tasks')
  .refine(hasDistinctIds, 'duplicate_task');

/** May outgrow an assignment's list, since ticked tasks outlive edits. */
export const callTaskListSchema = z
  .array(callTaskSchema)
  .max(MAX_RECORD_ENTRIES, 'too_many_tasks')
  .refine(hasDistinctIds, 'duplicate_task');

export const WORK_DONE_REASONS = ['client_absent', 'client_refused'] as const;
export const WORK_NOT_DONE_REASONS = ['no_access', 'started_by_mistake', 'other'] as const;
export const closeReasonSchema = z.enum([...WORK_DONE_REASONS, ...WORK_NOT_DONE_REASONS]);
export type CloseReason = z.infer<typeof closeReasonSchema>;

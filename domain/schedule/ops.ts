import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from '../fields';
import type { Op, OpOf } from '../ops';
import { textSchema } from '../text';
import { addressSchema, clientNameSchema, taskListSchema } from '../work/fields';
import { MAX_EVERY_WEEKS, MAX_NOTES_LENGTH, MAX_PICKED } from './limits';

export const jobSchema = z.object({
  userId: z.guid('employee_required'),
  clientName: clientNameSchema,
  address: addressSchema,
  tasks: taskListSchema,
  startTime: z
    .string('start_time_invalid')
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'start_time_invalid')
    .optional(),
  notes: textSchema({ max: MAX_NOTES_LENGTH, tooLong: 'notes_too_long' }).optional(),
});

export const rhythmSchema = z.object({
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'weekday_required').max(7),
  everyWeeks: z.int('interval_invalid').min(1, 'interval_invalid').max(MAX_EVERY_WEEKS, 'interval_invalid'),
});

/** An assignment, and the `updatedAt` that the admin was looking at. */
const target = z.object({ assignmentId: idSchema, baseUpdatedAt: instantSchema.optional() });
export type Target = z.infer<typeof target>;

const picked = z.object({ assignments: z.array(target).min(1).max(MAX_PICKED, 'too_many_assignments') });

const following = z.object({
  repeatId: idSchema,
  from: localDateSchema,
  /** The `whole.updatedAt` that the admin was looking at. */
  baseUpdatedAt: instantSchema.optional(),
  /** The occurrence that the admin had open. It follows the change, even if it was edited by itself. */
  opened: target.optional(),
  /** The other occurrences that were edited by themselves follow it too. */
  includeEdited: z.boolean().optional(),
});

export const schedulePayloads = {
  'assignment.save': target.extend({ ...jobSchema.shape, date: localDateSchema }),
  'assignment.delete': target,
  'assignment.move': picked.extend({ userId: jobSchema.shape.userId }),
  'assignment.cancel': picked,
  'assignment.seen': z.object({
    seen: z.array(z.object({ assignmentId: idSchema, updatedAt: instantSchema })).max(MAX_PICKED),
  }),
  'repeat.save': following
    .extend({ ...jobSchema.shape, ...rhythmSchema.shape, until: localDateSchema.optional() })
    .refine(({ from, until }) => !until || from <= until, { error: 'repeat_empty', path: ['until'] }),
  'repeat.end': following,
};

export type ScheduleOpKind = keyof typeof schedulePayloads;
export type ScheduleOp = OpOf<ScheduleOpKind>;

export function isScheduleOp(op: Op): op is ScheduleOp {
  return op.kind in schedulePayloads;
}

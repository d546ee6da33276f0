import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import type { Op, OpOf } from '../ops';
import {
  addressSchema,
  callTaskListSchema,
  clientNameSchema,
  closeReasonSchema,
  commentSchema,
  feedbackSchema,
  geoPointSchema,
  ratingSchema,
  reasonSchema,
  taskListSchema,
  taskSchema,
  taskTitleSchema,
} from './fields';
import { MIN_SIGNATURE_POINTS } from './limits';

const located = z.object({ loc: geoPointSchema.optional() });
const callStep = located.extend({ callId: idSchema });
const minutes = z.int('minutes_out_of_range').min(0, 'minutes_out_of_range');

export const workPayloads = {
  'workday.start': located.extend({
    workdayId: idSchema,
    /** The day this phone ended last. Its end may still wait behind a signature, and this start must not join it. */
    endedWorkdayId: idSchema.optional(),
  }),
  'workday.end': located.extend({
    workdayId: idSchema,
    statedEndAt: instantSchema.optional(),
    reason: reasonSchema.optional(),
    /** The phone showed no open call, so one that the server has is another phone's and does not block the end. */
    noOpenCallSeen: z.boolean().optional(),
  }),
  'call.start': callStep.extend({
    workdayId: idSchema,
    clientName: clientNameSchema,
    address: addressSchema.optional(),
    assignmentId: idSchema.optional(),
    /** The version of the assignment that `tasks` was copied from. */
    assignmentUpdatedAt: instantSchema.optional(),
    tasks: taskListSchema.optional(),
  }),
  'call.pause': callStep,
  'call.resume': callStep,
  'call.finish': callStep.extend({ statedAt: instantSchema.optional(), reason: reasonSchema.optional() }),
  'call.adjust': z.object({
    callId: idSchema,
    adjustedMinutes: minutes,
    adjustReason: reasonSchema.optional(),
    seenComputedMinutes: minutes.optional(),
  }),
  'call.validate': callStep.extend({
    rating: ratingSchema,
    feedback: feedbackSchema.optional(),
    signatureUrl: z.string('signature_required').min(1, 'signature_required').max(200, 'signature_invalid'),
    strokePoints: z.int('signature_required').min(MIN_SIGNATURE_POINTS, 'signature_required'),
    tasks: callTaskListSchema.optional(),
    minutes: minutes.optional(),
    seenComputedMinutes: minutes.optional(),
  }),
  'call.close': callStep.extend({ reason: closeReasonSchema, note: reasonSchema.optional() }),
  'task.check': z.object({ callId: idSchema, taskId: taskSchema.shape.id, title: taskTitleSchema, done: z.boolean() }),
  'comment.add': z.object({ commentId: idSchema, callId: idSchema, text: commentSchema }),
};

export type WorkOpKind = keyof typeof workPayloads;
export type WorkOp = OpOf<WorkOpKind>;
export type CallOp = Exclude<WorkOp, { kind: 'workday.start' | 'workday.end' | 'call.start' }>;

export function isWorkOp(op: Op): op is WorkOp {
  return op.kind in workPayloads;
}

export function recordsLocation(op: Op): boolean {
  return isWorkOp(op) && 'loc' in workPayloads[op.kind].shape;
}

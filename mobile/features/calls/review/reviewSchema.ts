import { z } from 'zod';
import { parseDuration } from '@domain/time/typed';
import { adjustmentFault } from '@domain/work/adjustment';
import { reasonSchema } from '@domain/work/fields';

export interface ReviewValues {
  time: string;
  reason: string;
}

export interface Adjustment {
  minutes: number;
  reason?: string;
}

/** The time as typed, and its reason. A reason left over from an undone change is dropped. */
export function reviewSchema(computedMinutes: number): z.ZodType<Adjustment, ReviewValues> {
  return z.object({ time: z.string(), reason: z.string() }).transform((values, context) => {
    const refuse = (field: keyof ReviewValues, message?: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const minutes = parseDuration(values.time);
    if (minutes === undefined) return refuse('time', 'unreadable');
    if (minutes === computedMinutes) return { minutes };
    const fault = adjustmentFault(computedMinutes, minutes, values.reason);
    if (fault) return refuse(fault === 'reason_required' ? 'reason' : 'time', fault);
    const reason = reasonSchema.safeParse(values.reason);
    return reason.success ? { minutes, reason: reason.data } : refuse('reason', reason.error.issues[0]?.message);
  });
}

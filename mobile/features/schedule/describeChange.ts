import type { Op } from '@domain/ops';
import type { ChangeDescription } from '@/features/changes/changeDescription';

/** Undefined for another area's op. */
export function describeScheduleChange(_op: Op): ChangeDescription | undefined {
  return undefined;
}

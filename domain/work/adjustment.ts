import type { ErrorCode } from '../errorCodes';
import { characterCount, cleanText } from '../text';
import { MAX_ADDED_MINUTES } from './limits';

const MIN_REASON_CHARACTERS = 5;

/** For an adjusted time and for a stated end alike. */
export function isSufficientReason(reason: string | undefined): reason is string {
  return characterCount(cleanText(reason ?? '')) >= MIN_REASON_CHARACTERS;
}

export function maxAdjustedMinutes(computedMinutes: number): number {
  return computedMinutes + MAX_ADDED_MINUTES;
}

export function adjustmentFault(computedMinutes: number, minutes: number, reason?: string): ErrorCode | undefined {
  if (minutes < 0 || minutes > maxAdjustedMinutes(computedMinutes)) return 'minutes_out_of_range';
  return minutes === computedMinutes || isSufficientReason(reason) ? undefined : 'reason_required';
}

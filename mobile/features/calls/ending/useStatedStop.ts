import { z } from 'zod';
import type { Instant } from '@domain/fields';
import { isSufficientReason } from '@domain/work/adjustment';
import { reasonSchema } from '@domain/work/fields';
import { useAccount } from '@/features/sync/useAccount';
import { useCompanyTime } from '@/features/sync/useCompanyTime';
import type { StatedStop } from '@/services/sync/workActions';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { statedTime } from './statedTime';

export interface StopValues {
  date: string;
  time: string;
  reason: string;
}

/** The form of "I stopped earlier, at…". The time's error is one of `statedTime`'s faults. */
export function useStatedStop(draftName: string, lastWorkAt: Instant): DraftForm<StopValues, StatedStop> {
  const { clock } = useAccount();
  const { timeZone, dateOf } = useCompanyTime();
  const schema = z.object({ date: z.string(), time: z.string(), reason: z.string() }).transform((values, context) => {
    const stated = statedTime(values.date, values.time, { lastWorkAt, now: clock.now(), timeZone });
    const reason = reasonSchema.refine(isSufficientReason, 'reason_required').safeParse(values.reason);
    if ('fault' in stated) context.addIssue({ code: 'custom', path: ['time'], message: stated.fault });
    if (reason.error) context.addIssue({ code: 'custom', path: ['reason'], message: reason.error.issues[0]?.message });
    return 'at' in stated && reason.success ? { at: stated.at, reason: reason.data } : z.NEVER;
  });
  return useDraftForm(draftName, schema, () => ({ date: dateOf(lastWorkAt), time: '', reason: '' }), {
    // A message that appears when a field is left would move the dialog's buttons from under the finger.
    mode: 'onSubmit',
  });
}

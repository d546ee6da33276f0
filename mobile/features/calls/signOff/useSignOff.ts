import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { feedbackSchema, ratingSchema } from '@domain/work/fields';
import { MIN_SIGNATURE_POINTS } from '@domain/work/limits';
import type { ServiceCall } from '@domain/work/records';
import { showToast } from '@/components/showToast';
import { useAccount } from '@/features/sync/useAccount';
import { useDraft } from '@/features/sync/useDraft';
import { useFieldError } from '@/i18n/useFieldError';
import { haptics } from '@/services/haptics';
import { BLANK_DRAWING } from '@/services/signature/drawing';
import { strokePointCount, type SignOff } from '@/services/sync/workActions';
import { callDraft, endCall } from '../callDrafts';
import { returnToToday } from '../callRoutes';

type Values = Required<SignOff>;
export type SignOffField = keyof Values;

export interface SignOffForm {
  values: Values;
  /** A missing rating or signature shows only once Validate was refused. */
  errors: Partial<Record<SignOffField, string>>;
  change(values: Partial<Values>): void;
  /** Shows what is missing, and returns the first such field. */
  check(): SignOffField | undefined;
  validate(): Promise<void>;
}

export function useSignOff(call: ServiceCall): SignOffForm {
  const { t } = useTranslation();
  const account = useAccount();
  const { value: values, set } = useDraft<Values>(callDraft(call.id, 'signOff'), () => ({
    rating: 0,
    feedback: '',
    drawing: BLANK_DRAWING,
  }));
  const [wasRefused, setRefused] = useState(false);

  const points = strokePointCount(values.drawing);
  const signatureFault = points === 0 ? t('errors.signature_required') : t('calls.signOff.tooShort');
  const faults = {
    rating: useFieldError(ratingSchema.safeParse(values.rating).error?.issues[0]?.message),
    feedback: useFieldError(feedbackSchema.safeParse(values.feedback).error?.issues[0]?.message),
    drawing: points < MIN_SIGNATURE_POINTS ? signatureFault : undefined,
  };

  return {
    values,
    errors: wasRefused ? faults : { feedback: faults.feedback },
    change: (changed) => set({ ...values, ...changed }),
    check() {
      const missing = (['rating', 'feedback', 'drawing'] as const).find((field) => faults[field]);
      if (missing) haptics.warning();
      setRefused(missing !== undefined);
      return missing;
    },
    async validate() {
      await endCall(account, call.id, () => account.work.validateCall(call, values));
      haptics.success();
      returnToToday();
      showToast({ tone: 'success', text: t('calls.signOff.done') });
    },
  };
}

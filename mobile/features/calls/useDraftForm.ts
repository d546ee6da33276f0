import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';

interface DraftFormOptions<Values> {
  /** When errors first show. */
  mode?: 'onTouched' | 'onSubmit';
  /** A stored draft that fails this is left unused. */
  isStillWanted?(draft: Values): boolean;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  values: Values;
  /** Whether it opened on a stored draft. */
  isResumed: boolean;
  /** Removes the stored draft, once it has become an op. The fields keep their text. */
  forget(): void;
}

/** A form whose every change is stored, so that it survives Back and a kill. `name` is read once. */
export function useDraftForm<Values extends FieldValues, Output extends FieldValues>(
  name: string,
  schema: z.ZodType<Output, Values>,
  initial: () => Values,
  { mode = 'onTouched', isStillWanted }: DraftFormOptions<Values> = {},
): DraftForm<Values, Output> {
  const { drafts } = useAccount();
  const [opening] = useState(() => {
    const draft = drafts.get<Values>(name);
    return draft && (isStillWanted?.(draft) ?? true)
      ? { values: draft, isResumed: true }
      : { values: initial(), isResumed: false };
  });
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: opening.values as DefaultValues<Values>,
    mode,
  });
  const values = useWatch({ control: form.control }) as Values;

  const lastJson = useRef(JSON.stringify(opening.values));
  useEffect(() => {
    const json = JSON.stringify(values);
    if (json === lastJson.current) return;
    lastJson.current = json;
    void saved(drafts.set(name, JSON.parse(json)));
  }, [drafts, name, values]);

  return { form, values, isResumed: opening.isResumed, forget: () => void saved(drafts.clear(name)) };
}

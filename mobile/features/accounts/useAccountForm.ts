import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountFormSchema, type AccountFields, type AccountOp } from '@domain/accounts/ops';
import { applyAccountOp } from '@domain/accounts/rules';
import type { User } from '@domain/accounts/user';
import { showToast } from '@/components/showToast';
import { saved } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';
import { useDraft } from '@/features/sync/useDraft';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLanguage } from '@/i18n/useLanguage';
import { newId } from '@/services/ids';

export interface AccountFormProps {
  people: User[];
  /** Absent for a new account. */
  person?: User;
  refused?: AccountOp;
}

type AccountAction = {
  [Kind in AccountOp['kind']]: Pick<Extract<AccountOp, { kind: Kind }>, 'kind' | 'payload'>;
}[AccountOp['kind']];

interface AccountFormState {
  form: UseFormReturn<AccountFields>;
  /** Keeps typing through Back and a kill. */
  keep(typed: Partial<AccountFields>): void;
  /** Set while the form shows typing from an earlier visit, which must not pass for what is stored. */
  discardEarlier?: () => void;
  /** Shows beside its field why the accounts known here would refuse these values. */
  check(values: AccountFields): boolean;
  save(values: AccountFields): Promise<boolean>;
}

const BLANK: AccountFields = { displayName: '', email: '', role: 'employee' };
const FIELDS = ['displayName', 'email', 'role'] as const;

/** Only what was edited, so that another admin's change to another field stands. */
function edits(from: AccountFields, to: Partial<AccountFields>): Partial<AccountFields> {
  const edited = FIELDS.filter((field) => to[field] !== undefined && to[field] !== from[field]);
  return Object.fromEntries(edited.map((field) => [field, to[field]]));
}

export function useAccountForm({ people, person, refused }: AccountFormProps): AccountFormState {
  const { t } = useTranslation();
  const account = useAccount();
  const locale = useLanguage();
  const isOnline = useIsOnline();
  const [userId] = useState(() => person?.id ?? newId());
  const stored = { ...BLANK, ...edits(BLANK, person ?? {}) };
  const draft = useDraft(`account/${refused?.id ?? person?.id ?? 'new'}`, () => edits(stored, refused?.payload ?? {}));
  const [opening] = useState(stored);
  const [hasEarlier, setHasEarlier] = useState(!refused && Object.keys(draft.value).length > 0);
  const form = useForm({ resolver: zodResolver(accountFormSchema), defaultValues: { ...opening, ...draft.value } });

  const actionFor = (values: AccountFields): AccountAction =>
    person
      ? { kind: 'user.update', payload: { userId, ...edits(opening, values) } }
      : { kind: 'user.create', payload: { userId, locale, ...values } };

  function discardEarlier(): void {
    draft.clear();
    form.reset(opening);
    setHasEarlier(false);
  }

  return {
    form,
    discardEarlier: hasEarlier ? discardEarlier : undefined,
    keep: (typed) => draft.set(edits(opening, { ...form.getValues(), ...typed })),
    check(values) {
      const outcome = applyAccountOp(people, { ...actionFor(values), id: userId, createdAt: account.clock.now() });
      if ('person' in outcome) return true;
      form.setError(outcome.refusal === 'email_taken' ? 'email' : 'role', { message: outcome.refusal });
      return false;
    },
    async save(values) {
      const isUnchanged = Object.keys(edits(opening, values)).length === 0;
      if (!isUnchanged && !(await saved(account.record([actionFor(values)])))) return false;
      draft.clear();
      if (refused) await account.queue.dismiss(refused.id);
      const done = person ? t('accounts.saved') : t('accounts.created', { name: values.displayName });
      if (!isUnchanged) showToast({ tone: 'success', text: isOnline ? done : t('accounts.savedOffline') });
      return true;
    },
  };
}

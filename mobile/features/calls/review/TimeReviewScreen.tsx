import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@domain/time/format';
import { parseDuration } from '@domain/time/typed';
import { billedMinutes } from '@domain/work/callFacts';
import type { ServiceCall } from '@domain/work/records';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/ControlledTextField';
import { Screen } from '@/components/Screen';
import { saved } from '@/features/sync/errorText';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useAccount } from '@/features/sync/useAccount';
import { loadInk } from '@/services/signature/loadInk';
import { callDraft, sendComment } from '../callDrafts';
import { callPath, signOffPath } from '../callRoutes';
import { FinishedCallGate } from '../FinishedCallGate';
import { GuardedButton } from '../GuardedButton';
import { useDraftForm } from '../useDraftForm';
import { reviewSchema, type Adjustment } from './reviewSchema';
import { TimeBreakdown } from './TimeBreakdown';
import { TimeStepper } from './TimeStepper';

export function TimeReviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FinishedCallGate title={t('calls.review.title')}>
      {/* A corrected clock can change the recorded time, which an untouched form must follow. */}
      {(call) => <TimeReview key={call.computedMinutes} call={call} />}
    </FinishedCallGate>
  );
}

function TimeReview({ call }: { call: ServiceCall }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const recorded = call.computedMinutes;
  const schema = reviewSchema(recorded);
  const { form, values, forget } = useDraftForm(callDraft(call.id, 'review'), schema, () => ({
    time: formatMinutes(billedMinutes(call)),
    reason: call.adjustReason ?? '',
  }));
  const [isSettled, setSettled] = useState(true);
  const isAdjusted = parseDuration(values.time) !== recorded;

  // The pad is then ready when the client takes the phone. Its own screen reports a failure.
  useEffect(() => void loadInk().catch(() => undefined), []);

  function setTime(typed: string): void {
    form.setValue('time', typed);
    setSettled(false);
  }

  async function proceed({ minutes, reason }: Adjustment): Promise<void> {
    await sendComment(account, call.id);
    await account.work.adjustCall(call.id, minutes, reason);
    forget();
    router.push(signOffPath(call.id));
  }

  function submit(): Promise<unknown> {
    setSettled(true);
    return form.handleSubmit((adjustment) => saved(proceed(adjustment)))();
  }

  return (
    <Screen
      title={t('calls.review.title')}
      subtitle={call.clientName}
      backTo={callPath(call.id)}
      banner={<SyncBanner />}
      footer={
        <GuardedButton
          label={t('common.continue')}
          disabled={!schema.safeParse(values).success}
          onPress={submit}
          onRefused={submit}
        />
      }
    >
      <TimeBreakdown call={call} />
      <TimeStepper
        recorded={recorded}
        typed={values.time}
        isSettled={isSettled}
        onChange={setTime}
        onSettle={() => setSettled(true)}
      />
      {isAdjusted && (
        <>
          <ControlledTextField
            control={form.control}
            name="reason"
            label={t('calls.review.reason')}
            hint={t('calls.review.reasonHint')}
            multiline
          />
          <Button
            variant="text"
            icon="arrow-undo-outline"
            label={t('calls.review.reset')}
            onPress={() => setTime(formatMinutes(recorded))}
          />
        </>
      )}
    </Screen>
  );
}

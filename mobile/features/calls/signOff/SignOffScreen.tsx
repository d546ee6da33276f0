import { Stack, useFocusEffect } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WORK_DONE_REASONS } from '@domain/work/fields';
import type { ServiceCall } from '@domain/work/records';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Screen } from '@/components/Screen';
import { holdToasts } from '@/components/showToast';
import { saved } from '@/features/sync/errorText';
import { reviewPath } from '../callRoutes';
import { CloseDialog } from '../ending/CloseDialog';
import { FinishedCallGate } from '../FinishedCallGate';
import { SignOffBody, type SignOffBodyHandle } from './SignOffBody';
import { UnfinishedTasksDialog } from './UnfinishedTasksDialog';
import { useSignOff } from './useSignOff';

// A stroke that starts at the edge would otherwise leave the screen.
const NO_BACK_SWIPE = { gestureEnabled: false };

export function SignOffScreen(): ReactElement {
  const { t } = useTranslation();
  return <FinishedCallGate title={t('calls.signOff.title')}>{(call) => <SignOff call={call} />}</FinishedCallGate>;
}

/** The client holds the phone here, so there is no banner, and notices wait until the employee has it back. */
function SignOff({ call }: { call: ServiceCall }): ReactElement {
  const { t } = useTranslation();
  const form = useSignOff(call);
  const body = useRef<SignOffBodyHandle>(null);
  const [dialog, setDialog] = useState<'unfinished' | 'unsigned'>();
  const unfinished = call.tasks.filter((task) => !task.done);
  const closeDialog = (): void => setDialog(undefined);
  useFocusEffect(holdToasts);

  function validate(): unknown {
    const missing = form.check();
    if (missing) return body.current?.reveal(missing);
    return unfinished.length > 0 ? setDialog('unfinished') : saved(form.validate());
  }

  return (
    <Screen
      title={t('calls.signOff.title')}
      subtitle={call.clientName}
      backTo={reviewPath(call.id)}
      scroll={false}
      padded={false}
      footer={
        <ButtonRow>
          <Button variant="outline" label={t('calls.signOff.nobody')} onPress={() => setDialog('unsigned')} />
          <Button label={t('calls.signOff.validate')} onPress={validate} />
        </ButtonRow>
      }
    >
      <Stack.Screen options={NO_BACK_SWIPE} />
      <SignOffBody ref={body} call={call} form={form} />
      {dialog === 'unfinished' && (
        <UnfinishedTasksDialog tasks={unfinished} onValidate={form.validate} onClose={closeDialog} />
      )}
      {dialog === 'unsigned' && <CloseDialog call={call} reasons={WORK_DONE_REASONS} onClose={closeDialog} />}
    </Screen>
  );
}

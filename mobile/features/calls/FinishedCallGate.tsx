import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findCall } from '@domain/work/applyWorkOp';
import { isOpen } from '@domain/work/callFacts';
import type { ServiceCall } from '@domain/work/records';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { RoleGate } from '@/features/shell/RoleGate';
import { ReadFallback } from '@/features/sync/ReadFallback';
import { useWork } from '@/features/sync/useWork';
import { callPath } from './callRoutes';

interface GateProps {
  title: string;
  children(call: ServiceCall): ReactElement;
}

/** Shows a screen that needs the route's call to await its sign-off, or else says where the call stands. */
export function FinishedCallGate(props: GateProps): ReactElement {
  return (
    <RoleGate only="employee">
      <Gate {...props} />
    </RoleGate>
  );
}

function Gate({ title, children }: GateProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { days, read } = useWork();
  const call = findCall(days, id)?.call;
  if (call?.status === 'awaiting_signoff') return <Fragment key={id}>{children(call)}</Fragment>;

  const isOver = call && !isOpen(call);
  return (
    <Screen title={title} subtitle={call?.clientName} backTo="/today">
      {call || read.state === 'ready' ? (
        <EmptyState
          icon={isOver ? 'checkmark-circle-outline' : 'information-circle-outline'}
          text={t(isOver ? 'calls.isOver' : 'calls.notAwaiting')}
          action={{ label: t('calls.openCall'), onPress: () => router.dismissTo(callPath(id)) }}
        />
      ) : (
        <ReadFallback read={read} />
      )}
    </Screen>
  );
}

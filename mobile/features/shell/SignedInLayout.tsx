import type { ReactElement } from 'react';
import { ResumeCall } from '@/features/calls/ResumeCall';
import { MessagingRuntime } from '@/features/messaging/MessagingRuntime';
import { ScheduleRuntime } from '@/features/schedule/ScheduleRuntime';
import { AccountProvider } from '@/features/sync/AccountProvider';
import { useAppSelector } from '@/store/hooks';
import { HomeRedirect } from './HomeRedirect';
import { PlainStack } from './PlainStack';

export function SignedInLayout(): ReactElement {
  const user = useAppSelector((state) => state.session.user);
  if (!user) return <HomeRedirect />;
  // Keyed, so that nothing of one account survives into the next on a shared phone.
  return (
    <AccountProvider key={user.id} user={user}>
      <PlainStack />
      <MessagingRuntime />
      <ResumeCall />
      <ScheduleRuntime />
    </AccountProvider>
  );
}

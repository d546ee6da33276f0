import type { ReactElement } from 'react';
import { ResumeCall } from '@/features/calls/ResumeCall';
import { MessagingRuntime } from '@/features/messaging/MessagingRuntime';
import { ProfileRuntime } from '@/features/profile/ProfileRuntime';
import { ScheduleRuntime } from '@/features/schedule/ScheduleRuntime';
import { AccountProvider } from '@/features/sync/AccountProvider';
import { useAppSelector } from '@/store/hooks';
import { HomeRedirect } from './HomeRedirect';
import { PlainStack } from './PlainStack';

export function SignedInLayout(): ReactElement {
  const user = useAppSelector((state) => state.session.user);
  if (!user) return <HomeRedirect />;
  // Keyed, so that nothing of one account or role survives into the next.
  return (
    <AccountProvider key={`${user.id}/${user.role}`} user={user}>
      <PlainStack />
      <MessagingRuntime />
      <ProfileRuntime />
      <ResumeCall />
      <ScheduleRuntime />
    </AccountProvider>
  );
}

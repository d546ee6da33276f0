import type { ReactElement } from 'react';
import { RecordedCallScreen } from '@/features/history/RecordedCallScreen';
import { useMemberDay } from './useMemberDay';

export function MemberCallScreen(): ReactElement {
  const { userId, date, read } = useMemberDay();
  return (
    <RecordedCallScreen
      days={read.data?.workdays ?? []}
      read={read}
      subtitle={read.data?.displayName}
      backTo={{ pathname: '/team/[userId]', params: { userId, date } }}
    />
  );
}

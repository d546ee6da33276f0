import type { Workday } from '@domain/work/records';
import { useCompanyTime, useLive } from '@/features/sync/useCompanyTime';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useWork } from '@/features/sync/useWork';
import { isLeftOpen } from './todaysWork';

interface WorkdayState extends ReturnType<typeof useWork> {
  activeDay?: Workday;
  /** The server is about to say whether another phone started the day, so Start is not offered yet. */
  isUnknown: boolean;
  isLeftOpen: boolean;
}

export function useWorkday(): WorkdayState {
  const { days, read } = useWork();
  const { timeZone } = useCompanyTime();
  const isOnline = useIsOnline();
  const activeDay = days.find((day) => day.status === 'active');
  return {
    days,
    read,
    activeDay,
    isUnknown: read.state === 'loading' && isOnline && days.length === 0,
    isLeftOpen: useLive((now) => activeDay !== undefined && isLeftOpen(activeDay, now, timeZone)),
  };
}

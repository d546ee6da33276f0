import { useSyncExternalStore } from 'react';
import { useMessaging } from './useMessaging';

export function useUnreadTotal(): number {
  const { subscribe, list } = useMessaging();
  return useSyncExternalStore(subscribe, () => list().unreadTotal);
}

import { useSyncExternalStore } from 'react';
import type { QueueEntry } from '@/services/sync/queueEntry';
import { useAccount } from './useAccount';

export function useQueueEntries(): readonly QueueEntry[] {
  const { queue } = useAccount();
  return useSyncExternalStore(queue.subscribe, queue.entries);
}

/** Renders again only when the count changes. */
export function useQueueCount(counts: (entry: QueueEntry) => boolean): number {
  const { queue } = useAccount();
  return useSyncExternalStore(queue.subscribe, () => queue.entries().filter(counts).length);
}

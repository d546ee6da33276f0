import type { KeyValueStore } from './device';
import { isWaitingChange, type QueueEntry } from './queueEntry';
import { openShelf } from './shelf';

/** What a sign-out does to storage: cached reads go, the queue and drafts stay. Returns how many changes wait. */
export async function leaveStorage(storage: KeyValueStore, userId: string): Promise<number> {
  const reads = openShelf(storage, userId, 'reads');
  await reads.remove([...(await reads.readAll()).keys()]);
  const queued = await openShelf(storage, userId, 'queue').readAll();
  return [...queued.values()].filter((json) => isWaitingChange(JSON.parse(json) as QueueEntry)).length;
}

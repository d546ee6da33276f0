import { leaveStorage } from '@/services/sync/leave';
import { createSignal } from '@/services/sync/signal';
import { thisDevice } from '@/services/thisDevice';

/** Emits the id of an account that is being left, so that it stops sending and caching first. */
export const accountLeft = createSignal<string>();

/** Returns how many of that account's changes still wait on this device. */
export function leaveAccount(userId: string): Promise<number> {
  accountLeft.emit(userId);
  return leaveStorage(thisDevice.storage, userId);
}

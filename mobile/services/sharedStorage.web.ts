import type { Device } from './sync/device';

// Over plain HTTP there are no Web Locks. Two tabs may then both send an op, and the server applies it once.
export const alone: Device['alone'] = async (lockName, task) =>
  window.isSecureContext ? navigator.locks.request(lockName, task) : task();

export function watchOtherWriters(listener: (key: string, json: string | null) => void): () => void {
  const forward = (event: StorageEvent): void => listener(event.key ?? '', event.newValue);
  window.addEventListener('storage', forward);
  return () => window.removeEventListener('storage', forward);
}

import type { Device } from './sync/device';

// A phone runs one copy of the app, so nobody else touches its storage. The web twin deals with browser tabs.

export const alone: Device['alone'] = (_lockName, task) => task();

export function watchOtherWriters(_listener: (key: string, json: string | null) => void): () => void {
  return () => undefined;
}

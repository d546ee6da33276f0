import type { Topic } from '@domain/wire';
import type { MessagingEvent } from '../messaging/events';

/** Plain JSON, since it may cross to another server process. */
export type ServerEvent = { type: 'changed'; topic: Topic; userId: string } | MessagingEvent;

export interface EventBus {
  publish(event: ServerEvent): void;
  /** Returns what ends the subscription. */
  subscribe(listener: (event: ServerEvent) => void): () => void;
  /** Called when events from or to another server process may have been lost. */
  onGap(listener: () => void): void;
  close(): Promise<void>;
}

export function createLocalEventBus(): EventBus {
  const listeners = new Set<(event: ServerEvent) => void>();
  return {
    publish: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onGap: () => undefined,
    close: async () => listeners.clear(),
  };
}

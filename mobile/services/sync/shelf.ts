import { CodedError } from '@domain/errorCodes';
import type { KeyValueStore } from './device';

export type ShelfName = 'queue' | 'clock' | 'reads' | 'drafts';

/** One account's keys of one kind. Each value has a key of its own, since Android limits the size of a value. */
export interface Shelf {
  readAll(): Promise<Map<string, string>>;
  write(values: [name: string, json: string][]): Promise<void>;
  remove(names: string[]): Promise<void>;
  /** The name of a storage key on this shelf, or undefined for any other key. */
  nameOf(key: string): string | undefined;
}

export function openShelf(storage: KeyValueStore, userId: string, shelfName: ShelfName): Shelf {
  const prefix = `account/${userId}/${shelfName}/`;
  const failed = (): never => {
    throw new CodedError('storage_failed');
  };
  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      return new Map(pairs.flatMap(([key, json]) => (json === null ? [] : [[key.slice(prefix.length), json]])));
    },
    async write(values) {
      if (values.length > 0) await storage.multiSet(values.map(([name, json]) => [prefix + name, json])).catch(failed);
    },
    async remove(names) {
      if (names.length > 0) await storage.multiRemove(names.map((name) => prefix + name)).catch(failed);
    },
    nameOf: (key) => (key.startsWith(prefix) ? key.slice(prefix.length) : undefined),
  };
}

/** For writes whose loss costs only a repeat: an ack that is asked for again, a read that is fetched again. */
export function bestEffort(write: Promise<void>): Promise<void> {
  return write.catch(() => undefined);
}

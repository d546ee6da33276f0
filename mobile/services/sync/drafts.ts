import type { Shelf } from './shelf';

/** What was typed or drawn and is not yet an op. It survives Back, a kill and a sign-out. */
export interface Drafts {
  get<Value>(name: string): Value | undefined;
  /** Rejects with `storage_failed`. The value is still kept until the app closes. */
  set(name: string, value: unknown): Promise<void>;
  clear(...names: string[]): Promise<void>;
  names(): string[];
}

export async function openDrafts(shelf: Shelf): Promise<Drafts> {
  const values = new Map<string, unknown>();
  for (const [name, json] of await shelf.readAll()) values.set(name, JSON.parse(json));
  return {
    get: <Value>(name: string) => values.get(name) as Value | undefined,
    set(name, value) {
      values.set(name, value);
      return shelf.write([[name, JSON.stringify(value)]]);
    },
    clear: (...names) => shelf.remove(names.filter((name) => values.delete(name))),
    names: () => [...values.keys()],
  };
}

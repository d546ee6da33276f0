import type { Device, Fix, KeyValueStore } from '../device';

export const PARIS_FIX: Fix = { lat: 48.8566, lng: 2.3522, accuracyM: 12 };

export const SAMPLE_DRAWING = {
  width: 300,
  height: 150,
  strokes: [Array.from({ length: 30 }, (_, point) => [10 + point * 9, 75 + (point % 2) * 30]).flat()],
};

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStore & { values: typeof values; isFull: boolean } = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, json]) => values.set(key, json));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

/** A phone whose time moves only when the test says so. */
export function createFakeDevice(startAt: string, overrides: Partial<Device> = {}) {
  let steadyMs = 0;
  let wallOffsetMs = Date.parse(startAt);
  const timers = new Set<{ dueMs: number; task: () => void }>();
  return {
    storage: createMemoryStorage() as KeyValueStore & ReturnType<typeof createMemoryStorage>,
    wallMs: () => steadyMs + wallOffsetMs,
    steadyMs: () => steadyMs,
    after(ms: number, task: () => void) {
      const timer = { dueMs: steadyMs + ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    random: () => 0.5,
    newId: (): string => crypto.randomUUID(),
    locate: async (): Promise<Fix | undefined> => PARIS_FIX,
    renderSignature: async (): Promise<Uint8Array> => new Uint8Array(),
    alone: (_lockName: string, task: () => Promise<void>) => task(),
    ...overrides,
    /** Lets time pass, and runs the timers that fall due. */
    pass(ms: number) {
      steadyMs += ms;
      for (const timer of [...timers]) if (timer.dueMs <= steadyMs && timers.delete(timer)) timer.task();
    },
    /** Somebody sets the phone's clock. */
    jump(ms: number) {
      wallOffsetMs += ms;
    },
    /** What a kill does: storage stays, timers do not. */
    dropTimers: () => timers.clear(),
  };
}

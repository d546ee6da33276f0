import type { GeoPoint } from '@domain/work/fields';

/** The part of AsyncStorage that is used. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A signature as drawn: each stroke is x0, y0, x1, y1… on a pad of the given size. */
export interface Drawing {
  width: number;
  height: number;
  strokes: number[][];
}

export type Fix = Pick<GeoPoint, 'lat' | 'lng' | 'accuracyM'>;

/** Everything the queue needs from the phone. Tests hand in their own, and so run many phones in one process. */
export interface Device {
  storage: KeyValueStore;
  /** The phone's own clock, which may be wrong and may jump. */
  wallMs(): number;
  /** Never jumps, but restarts with the app and may stand still while the phone sleeps. */
  steadyMs(): number;
  /** Returns what cancels it. */
  after(ms: number, task: () => void): () => void;
  random(): number;
  newId(): string;
  /** A fresh position, or undefined. May never answer. */
  locate(): Promise<Fix | undefined>;
  renderSignature(drawing: Drawing): Promise<Uint8Array>;
  /** Browser tabs share one queue, and only one of them may send at a time. */
  alone(lockName: string, task: () => Promise<void>): Promise<void>;
}

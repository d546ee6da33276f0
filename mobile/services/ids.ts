import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. `randomUUID` is missing from pages served over plain HTTP; `getRandomValues` is not. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

import { SECOND_MS } from '@domain/time/instants';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** Doubles with each failure in a row. The jitter keeps phones from all coming back at once. */
export function backoffMs(failures: number, random: number): number {
  const ceiling = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1));
  return (ceiling * (1 + random)) / 2;
}

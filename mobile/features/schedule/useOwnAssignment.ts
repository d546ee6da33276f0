import type { Assignment } from '@domain/schedule/records';

/** One of the employee's own assignments, from what is on the phone. */
export function useOwnAssignment(_id: string | undefined): Assignment | undefined {
  return undefined;
}

import type { Workday } from '@domain/work/records';

/** The names of the clients whose call is running. Empty when none is. */
export function runningClients(days: readonly Workday[]): string {
  return days
    .flatMap((day) => day.calls.filter((call) => call.status === 'in_progress'))
    .map((call) => call.clientName)
    .join(', ');
}

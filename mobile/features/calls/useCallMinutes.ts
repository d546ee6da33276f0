import { billedMinutes, workedMinutes } from '@domain/work/callFacts';
import type { ServiceCall } from '@domain/work/records';
import { useLive } from '@/features/sync/useCompanyTime';

/** Counts on while the call runs, and is the adjusted time once there is one. */
export function useCallMinutes(call: ServiceCall): number {
  return useLive((now) => (call.status === 'in_progress' ? workedMinutes(call, now) : billedMinutes(call)));
}

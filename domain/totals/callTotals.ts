import { billedMinutes, isWorkDone } from '../work/callFacts';
import type { ServiceCall } from '../work/records';

export type CallOutcome = 'open' | 'validated' | 'unsigned' | 'not_done';

export function outcomeOf(call: ServiceCall): CallOutcome {
  if (call.status === 'validated') return 'validated';
  if (call.status !== 'closed') return 'open';
  return isWorkDone(call.closeReason) ? 'unsigned' : 'not_done';
}

/** What a call adds to totals: nothing when the work was not done, and no figure yet while it is open. */
export function countedMinutes(call: ServiceCall): number | undefined {
  const outcome = outcomeOf(call);
  if (outcome === 'open') return undefined;
  return outcome === 'not_done' ? 0 : billedMinutes(call);
}

export interface CallTotals {
  /** Without the calls closed with no work done. */
  callCount: number;
  notDoneCount: number;
  validatedMinutes: number;
  unsignedMinutes: number;
}

export function callTotals(calls: readonly ServiceCall[]): CallTotals {
  const having = (outcome: CallOutcome): ServiceCall[] => calls.filter((call) => outcomeOf(call) === outcome);
  const minutesOf = (outcome: CallOutcome): number =>
    having(outcome).reduce((sum, call) => sum + billedMinutes(call), 0);
  const notDoneCount = having('not_done').length;
  return {
    callCount: calls.length - notDoneCount,
    notDoneCount,
    validatedMinutes: minutesOf('validated'),
    unsignedMinutes: minutesOf('unsigned'),
  };
}

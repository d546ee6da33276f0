import type { ErrorCode } from '../../errorCodes';
import { lastStep, workedMinutes } from '../callFacts';
import type { GeoPoint } from '../fields';
import { MAX_RECORD_ENTRIES } from '../limits';
import type { CallOp } from '../ops';
import type { CallStatus, CallStep, ServiceCall, StepType, Workday } from '../records';
import {
  keepLate,
  notingClock,
  possibleTime,
  refuse,
  type PossibleTime,
  type RuleResult,
  type WorkContext,
} from './rule';

/** The call that an op names, in its day. */
export interface CallScene {
  day: Workday;
  call: ServiceCall;
  context: WorkContext;
}

const STATUS_AFTER: Record<StepType, CallStatus> = {
  arrival: 'in_progress',
  pause: 'paused',
  resume: 'in_progress',
  finish: 'awaiting_signoff',
  validated: 'validated',
  closed: 'closed',
};

export function labelled(loc: GeoPoint | undefined, address: string | undefined): GeoPoint | undefined {
  return loc && address ? { ...loc, label: address } : loc;
}

export function withCall(day: Workday, changed: ServiceCall): Workday {
  return { ...day, calls: day.calls.map((call) => (call.id === changed.id ? changed : call)) };
}

export function stepTime({ call, context }: CallScene, op: CallOp): PossibleTime {
  return possibleTime(op.createdAt, context, lastStep(call).at);
}

/** The scene's day after `op` has added a step to the scene's call. */
export function withStep(
  scene: CallScene,
  op: CallOp & { payload: { loc?: GeoPoint } },
  type: StepType,
  details?: Partial<CallStep>,
): Workday {
  const { day, call } = scene;
  const time = stepTime(scene, op);
  const step = { id: op.id, callId: call.id, type, ...time, loc: labelled(op.payload.loc, call.address), ...details };
  const steps: ServiceCall['steps'] = [...call.steps, step];
  const changed = { ...call, steps, status: STATUS_AFTER[type], computedMinutes: workedMinutes({ steps }) };
  return notingClock(withCall(day, changed), time);
}

/** Keeps on the day an op that can no longer change its call. */
export function setAside(code: ErrorCode, day: Workday, op: CallOp): RuleResult {
  if (day.lateEntries.length >= MAX_RECORD_ENTRIES) return refuse('record_full');
  return keepLate(code, { ...day, lateEntries: [...day.lateEntries, op] });
}

import type { TFunction } from 'i18next';
import { isWorkDone } from '@domain/work/callFacts';
import type { CallTask } from '@domain/work/fields';
import type { ServiceCall } from '@domain/work/records';
import type { Tone } from '@/theme/theme';

const TONES = { in_progress: 'info', paused: 'warning', awaiting_signoff: 'warning', validated: 'success' } as const;

export function callStatus(call: ServiceCall, t: TFunction): { label: string; tone: Tone } {
  if (call.status !== 'closed') return { label: t(`calls.status.${call.status}`), tone: TONES[call.status] };
  return { label: t(isWorkDone(call.closeReason) ? 'calls.status.unsigned' : 'calls.status.closed'), tone: 'neutral' };
}

/** False for a call closed with its work not done, whose minutes count nowhere. */
export function countsTime(call: ServiceCall): boolean {
  return call.status !== 'closed' || isWorkDone(call.closeReason);
}

export function taskProgress(tasks: CallTask[]): { done: number; count: number } {
  return { done: tasks.filter((task) => task.done).length, count: tasks.length };
}

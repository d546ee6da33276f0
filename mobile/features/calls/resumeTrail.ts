import { findCall } from '@domain/work/applyWorkOp';
import { isOpen } from '@domain/work/callFacts';
import type { Workday } from '@domain/work/records';

/** The screens to open, in order, to be back at `place`. A call that has moved on is opened no further than it allows. */
export function resumeTrail(place: string | undefined, days: readonly Workday[]): string[] {
  const [, area, callId = '', stage] = place?.split(/[/?]/) ?? [];
  if (!place || area !== 'call') return [];
  if (callId === 'new') return days.some((day) => day.status === 'active') ? [place] : [];
  const call = findCall(days, callId)?.call;
  if (!call || !isOpen(call)) return [];
  const stages = ['', '/review', '/sign-off'];
  const reached = call.status === 'awaiting_signoff' ? Math.max(0, stages.indexOf(`/${stage}`)) : 0;
  return stages.slice(0, reached + 1).map((suffix) => `/call/${callId}${suffix}`);
}

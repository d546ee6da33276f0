import type { Op } from '@domain/ops';
import type { Workday } from '@domain/work/records';
import { isWaitingChange, needsAttention, type QueueEntry } from '@/services/sync/queueEntry';

const GROUPS = ['rejected', 'conflict', 'waiting'] as const;
export type ChangeGroup = (typeof GROUPS)[number];

export type ChangeRow =
  | { type: 'heading'; id: string; group: ChangeGroup; count: number }
  | { type: 'change'; id: string; entry: QueueEntry; clientName?: string };

function isIn(group: ChangeGroup, entry: QueueEntry): boolean {
  return group === 'waiting' ? isWaitingChange(entry) : needsAttention(entry) && entry.answer?.verdict.status === group;
}

/** The queue names calls that the days lack: those that were rejected, and older ones. */
function clientNamesByCall(entries: readonly QueueEntry[], days: readonly Workday[]): Map<string, string> {
  const names = new Map(days.flatMap((day) => day.calls.map((call) => [call.id, call.clientName] as const)));
  for (const { op } of entries) if (op.kind === 'call.start') names.set(op.payload.callId, op.payload.clientName);
  return names;
}

/** A start's own description names its client. */
const callIdOf = ({ kind, payload }: Op): string =>
  kind !== 'call.start' && 'callId' in payload ? (payload.callId ?? '') : '';

/** What needs the user comes first. Each group is oldest first. */
export function changeRows(entries: readonly QueueEntry[], days: readonly Workday[]): ChangeRow[] {
  const clientNames = clientNamesByCall(entries, days);
  return GROUPS.flatMap((group): ChangeRow[] => {
    const changes = entries
      .filter((entry) => isIn(group, entry))
      .map((entry): ChangeRow => ({
        type: 'change',
        id: entry.op.id,
        entry,
        clientName: clientNames.get(callIdOf(entry.op)),
      }));
    return changes.length > 0 ? [{ type: 'heading', id: group, group, count: changes.length }, ...changes] : [];
  });
}

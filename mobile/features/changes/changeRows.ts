import type { User } from '@domain/accounts/user';
import type { Op } from '@domain/ops';
import type { Workday } from '@domain/work/records';
import { isWaitingChange, needsAttention, type QueueEntry } from '@/services/sync/queueEntry';

const GROUPS = ['rejected', 'conflict', 'waiting'] as const;
export type ChangeGroup = (typeof GROUPS)[number];

export type ChangeRow =
  | { type: 'heading'; id: string; group: ChangeGroup; count: number }
  | { type: 'change'; id: string; entry: QueueEntry; about?: string };

function isIn(group: ChangeGroup, entry: QueueEntry): boolean {
  return group === 'waiting' ? isWaitingChange(entry) : needsAttention(entry) && entry.answer?.verdict.status === group;
}

/** Clients by call id and people by their own. The queue also names calls that were rejected, and older ones. */
function namesById(entries: readonly QueueEntry[], days: readonly Workday[], people: User[]): Map<string, string> {
  const names = new Map(people.map((person) => [person.id, person.displayName]));
  for (const call of days.flatMap((day) => day.calls)) names.set(call.id, call.clientName);
  for (const { op } of entries) if (op.kind === 'call.start') names.set(op.payload.callId, op.payload.clientName);
  return names;
}

/** The call or person that an op's own description does not name. */
function subjectId({ kind, payload }: Op): string {
  if (kind === 'user.update') return payload.userId;
  return (kind !== 'call.start' && 'callId' in payload && payload.callId) || '';
}

/** What needs the user comes first. Each group is oldest first. */
export function changeRows(entries: readonly QueueEntry[], days: readonly Workday[], people: User[]): ChangeRow[] {
  const names = namesById(entries, days, people);
  return GROUPS.flatMap((group): ChangeRow[] => {
    const changes = entries
      .filter((entry) => isIn(group, entry))
      .map((entry): ChangeRow => ({ type: 'change', id: entry.op.id, entry, about: names.get(subjectId(entry.op)) }));
    return changes.length > 0 ? [{ type: 'heading', id: group, group, count: changes.length }, ...changes] : [];
  });
}

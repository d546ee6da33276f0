import { useEffect } from 'react';
import type { Assignment } from '@domain/schedule/records';
import { useAccount } from '@/features/sync/useAccount';

/** Tells management that this version has been on the employee's screen. */
export function useMarkSeen(assignment: Assignment | undefined): void {
  const account = useAccount();
  const assignmentId = assignment?.unseen && assignment.id;
  const updatedAt = assignment?.updatedAt;
  useEffect(() => {
    if (!assignmentId || !updatedAt) return;
    // If it cannot be stored, the mark simply stays.
    account
      .record([{ kind: 'assignment.seen', payload: { seen: [{ assignmentId, updatedAt }] } }])
      .catch(() => undefined);
  }, [account, assignmentId, updatedAt]);
}

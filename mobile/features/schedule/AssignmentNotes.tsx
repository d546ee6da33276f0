import type { ReactElement } from 'react';
import { NotesCard } from './employee/NotesCard';
import { useMarkSeen } from './employee/useMarkSeen';
import { useOwnAssignment } from './useOwnAssignment';

export function AssignmentNotes({ assignmentId }: { assignmentId: string }): ReactElement {
  const assignment = useOwnAssignment(assignmentId);
  useMarkSeen(assignment);
  return <NotesCard notes={assignment?.notes} />;
}

import type { ReactElement } from 'react';

export function AssignmentNotes(_props: { assignmentId: string }): ReactElement | null {
  return null;
}

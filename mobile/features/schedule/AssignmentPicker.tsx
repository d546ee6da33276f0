import type { ReactElement } from 'react';
import type { Assignment } from '@domain/schedule/records';

export function AssignmentPicker(_props: { onPick(assignment: Assignment): void }): ReactElement | null {
  return null;
}

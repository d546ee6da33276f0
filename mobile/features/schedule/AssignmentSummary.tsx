import type { ReactElement } from 'react';
import type { Assignment } from '@domain/schedule/records';

export function AssignmentSummary(_props: { assignment: Assignment }): ReactElement | null {
  return null;
}

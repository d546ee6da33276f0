import type { ReactElement } from 'react';

export function StillAssigned(_props: { userId: string }): ReactElement | null {
  return null;
}

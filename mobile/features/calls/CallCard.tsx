import type { ReactElement } from 'react';
import type { ServiceCall } from '@domain/work/records';

export function CallCard(_props: { call: ServiceCall; onPress(): void }): ReactElement | null {
  return null;
}

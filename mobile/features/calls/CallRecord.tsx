import type { ReactElement } from 'react';
import type { ServiceCall } from '@domain/work/records';

export function CallRecord(_props: { call: ServiceCall }): ReactElement | null {
  return null;
}

import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ChangesScreen(): ReactElement {
  return <Screen title="" backTo="/" />;
}

import type { ReactElement } from 'react';

export function TodaySchedule(): ReactElement | null {
  return null;
}

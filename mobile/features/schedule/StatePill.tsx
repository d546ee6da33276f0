import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { needsAttention, type AssignmentState } from '@domain/schedule/progress';
import { StatusPill } from '@/components/StatusPill';
import type { Tone } from '@/theme/theme';
import type { Entry } from './useSchedule';

export const STATE_TONES: Record<AssignmentState, Tone> = {
  to_do: 'neutral',
  late: 'warning',
  in_progress: 'info',
  done: 'success',
  partly_done: 'warning',
  not_done: 'warning',
  missed: 'error',
};

export function stateLabel({ state, progress }: Entry, t: TFunction): string {
  return t(`schedule.state.${progress?.closeReason === 'no_access' ? 'no_access' : state}`);
}

export function StatePill({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const icon = needsAttention(entry.state) ? 'alert-circle-outline' : undefined;
  return <StatusPill label={stateLabel(entry, t)} tone={STATE_TONES[entry.state]} icon={icon} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '@domain/fields';
import { addDays, weekOf } from '@domain/time/calendar';
import { IconButton } from '@/components/IconButton';
import { useToday } from '@/features/sync/useCompanyTime';

const SIDE_BY_SIDE = { flexDirection: 'row' } as const;

export function WeekArrows({ date, onChange }: { date: LocalDate; onChange(date: LocalDate): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const button = { tone: 'onHeader', repeatable: true } as const;
  return (
    <View style={SIDE_BY_SIDE}>
      {weekOf(date).from !== weekOf(today).from && (
        <IconButton
          {...button}
          icon="today-outline"
          label={t('schedule.board.thisWeek')}
          onPress={() => onChange(today)}
        />
      )}
      <IconButton
        {...button}
        icon="chevron-back"
        label={t('schedule.board.previousWeek')}
        onPress={() => onChange(addDays(date, -7))}
      />
      <IconButton
        {...button}
        icon="chevron-forward"
        label={t('schedule.board.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
      />
    </View>
  );
}

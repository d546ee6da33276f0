import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMinutes } from '@domain/time/format';
import { msBetween, wholeMinutes } from '@domain/time/instants';
import type { Workday } from '@domain/work/records';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconRow } from '@/components/IconRow';
import { TintCard } from '@/components/TintCard';
import { useCompanyTime, useLive, useToday } from '@/features/sync/useCompanyTime';

const SHRINK = { flexShrink: 1 };

function Figure({ caption, figure }: { caption: string; figure: string }): ReactElement {
  return (
    <View style={SHRINK}>
      <AppText variant="small" tone="onTint">
        {caption}
      </AppText>
      <AppText variant="display" tone="onTint">
        {figure}
      </AppText>
    </View>
  );
}

/** Apart from its card, so that a passing minute draws nothing else. */
function Elapsed({ day }: { day: Workday }): ReactElement {
  const { t } = useTranslation();
  const { time, date } = useCompanyTime();
  const key = day.date === useToday() ? 'today.startedAt' : 'today.startedOn';
  const minutes = useLive((now) => wholeMinutes(msBetween(day.startAt, now)));
  return (
    <Figure
      caption={t(key, { time: time(day.startAt), date: date(day.date, 'short') })}
      figure={formatMinutes(minutes)}
    />
  );
}

export function ActiveDayCard({ day, onEnd }: { day: Workday; onEnd?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <TintCard row>
      <Elapsed day={day} />
      {onEnd && <Button variant="tint" label={t('today.end.action')} onPress={onEnd} />}
    </TintCard>
  );
}

export function IdleDayCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <TintCard>
      <AppText variant="title" tone="onTint">
        {t('today.notStarted')}
      </AppText>
      <AppText variant="small" tone="onTint">
        {t('today.notStartedDetail')}
      </AppText>
    </TintCard>
  );
}

function useSpan(): (day: Workday) => string {
  const { time, date } = useCompanyTime();
  const today = useToday();
  return (day) =>
    `${day.date === today ? '' : `${date(day.date, 'short')} `}${time(day.startAt)} – ${time(day.endAt ?? day.startAt)}`;
}

export function EndedDayCard({ day }: { day: Workday }): ReactElement {
  const { t } = useTranslation();
  const span = useSpan();
  return (
    <TintCard>
      <Figure caption={t('today.ended', { span: span(day) })} figure={formatMinutes(day.totalMinutes)} />
      <IconRow icon="checkmark-circle-outline" tone="onTint" text={t('today.callCount', { count: day.calls.length })} />
    </TintCard>
  );
}

export function EarlierDayRow({ day }: { day: Workday }): ReactElement {
  const { t } = useTranslation();
  const span = useSpan();
  return (
    <IconRow
      icon="time-outline"
      text={t('today.earlier', { span: span(day), time: formatMinutes(day.totalMinutes) })}
    />
  );
}

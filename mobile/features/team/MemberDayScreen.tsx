import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@domain/fields';
import { addDays } from '@domain/time/calendar';
import { countDays } from '@domain/totals/countedDays';
import { lastLocationOf } from '@domain/totals/lastLocation';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DateField } from '@/components/DateField';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { DayRecord } from '@/features/history/DayRecord';
import { useDayWords } from '@/features/history/useDayWords';
import { ReadFallback } from '@/features/sync/ReadFallback';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useToday } from '@/features/sync/useCompanyTime';
import { LocationCard } from './LocationCard';
import { RejectedChanges } from './RejectedChanges';
import { useMemberDay } from './useMemberDay';

export function MemberDayScreen(): ReactElement {
  const { t } = useTranslation();
  const { moment } = useDayWords();
  const today = useToday();
  const { userId, date, read } = useMemberDay();
  const member = read.data;
  const days = countDays(member?.workdays ?? [], today);
  const synced = member?.lastSyncAt
    ? t('team.synced', { time: moment(member.lastSyncAt, today) })
    : t('team.neverSynced');

  const openDate = (other: LocalDate): void => router.setParams({ date: other });
  const openCall = (callId: string): void =>
    router.push({ pathname: '/team/[userId]/[callId]', params: { userId, date, callId } });

  return (
    <Screen
      title={member?.displayName ?? t('team.person')}
      subtitle={member && synced}
      backTo="/team"
      banner={<SyncBanner />}
      onRefresh={read.refresh}
    >
      <DateField label={t('team.date')} value={date} max={today} onChange={openDate} />
      <ButtonRow>
        <Button variant="text" repeatable label={t('team.previousDay')} onPress={() => openDate(addDays(date, -1))} />
        <Button
          variant="text"
          repeatable
          label={t('team.nextDay')}
          disabled={date >= today}
          onPress={() => openDate(addDays(date, 1))}
        />
      </ButtonRow>
      <ReadFallback read={read} />
      {days.map((counted) => (
        <DayRecord key={counted.day.id} counted={counted} date={date} onOpenCall={openCall} />
      ))}
      {member && <RejectedChanges member={member} date={date} onOpenDate={openDate} />}
      {member && days.length > 0 && <LocationCard location={lastLocationOf(member.workdays)} date={date} />}
      {member && days.length === 0 && <EmptyState icon="time-outline" text={t('history.noWorkday')} />}
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { idSchema, localDateSchema } from '@domain/fields';
import { searchKey } from '@domain/text';
import { addDays, weekOf, type DateRange } from '@domain/time/calendar';
import { AppText } from '@/components/AppText';
import { CheckRow } from '@/components/CheckRow';
import { DateField } from '@/components/DateField';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { RoleGate } from '@/features/shell/RoleGate';
import { ReadFallback } from '@/features/sync/ReadFallback';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { capitalized, useCompanyTime, useToday } from '@/features/sync/useCompanyTime';
import { makeStyles } from '@/theme/makeStyles';
import { useEmployees } from '../useEmployees';
import { useRangeSchedule } from '../useRangeSchedule';
import { dotted } from '../words';
import { CoverActions } from './CoverActions';

const FIXED_SCROLL = { disabled: true };

function Cover(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useCompanyTime();
  const today = useToday();
  const params = useLocalSearchParams<{ userId?: string; from?: string; to?: string }>();
  const [userId, setUserId] = useState(idSchema.safeParse(params.userId).data ?? '');
  const [client, setClient] = useState('');
  const [range, setRange] = useState((): DateRange => {
    const from = localDateSchema.safeParse(params.from).data ?? today;
    return { from, to: localDateSchema.safeParse(params.to).data ?? weekOf(from).to };
  });
  const [leftOut, setLeftOut] = useState<string[]>([]);

  // Within one week this is the read that the schedule has already stored, so it works offline.
  const isOneWeek = range.to <= weekOf(range.from).to;
  const { read, entries } = useRangeSchedule(isOneWeek ? weekOf(range.from) : range, isOneWeek ? undefined : userId);
  const employees = useEmployees([userId, ...entries.map(({ assignment }) => assignment.userId)]);
  const unstarted = entries
    .flatMap(({ assignment, progress }) => (progress ? [] : assignment))
    .filter((one) => one.date >= range.from && one.date <= range.to && (userId === '' || one.userId === userId));
  const names = [...new Set([client, ...unstarted.map((one) => one.clientName)])].filter((name) => name !== '');
  const clients = [...new Map(names.reverse().map((name) => [searchKey(name), name]))].sort().map(([, name]) => name);
  const isChosen = userId !== '' || client !== '';
  const listed = isChosen
    ? unstarted.filter((one) => client === '' || searchKey(one.clientName) === searchKey(client))
    : [];
  const picked = listed.filter(({ id }) => !leftOut.includes(id));

  const header = (
    <View style={styles.header}>
      <AppText variant="small" tone="quiet">
        {t('schedule.cover.intro')}
      </AppText>
      <Select
        label={t('schedule.editor.employee')}
        options={[{ value: '', label: t('schedule.board.everybody') }, ...employees]}
        value={userId}
        onChange={setUserId}
      />
      <Select
        label={t('schedule.cover.client')}
        options={[
          { value: '', label: t('schedule.cover.allClients') },
          ...clients.map((name) => ({ value: name, label: name })),
        ]}
        value={client}
        onChange={setClient}
      />
      <DateField
        label={t('schedule.cover.from')}
        value={range.from}
        onChange={(from) => setRange({ from, to: range.to < from ? addDays(from, 6) : range.to })}
      />
      <DateField
        label={t('schedule.cover.to')}
        value={range.to}
        min={range.from}
        onChange={(to) => setRange({ ...range, to })}
      />
      {listed.length > 0 && (
        <CheckRow
          label={t('schedule.cover.picked', { count: picked.length, total: listed.length })}
          checked={picked.length === listed.length}
          onChange={(all) => setLeftOut(all ? [] : listed.map(({ id }) => id))}
        />
      )}
    </View>
  );
  const nothing = (
    <EmptyState icon="swap-horizontal" text={isChosen ? t('schedule.cover.none') : t('schedule.cover.choose')} />
  );

  return (
    <Screen
      title={t('schedule.cover.title')}
      backTo="/schedule"
      banner={<SyncBanner />}
      footer={<CoverActions picked={picked} />}
      scroll={false}
      padded={false}
    >
      <FlashList
        data={listed}
        extraData={leftOut}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={FIXED_SCROLL}
        ListHeaderComponent={header}
        ListEmptyComponent={read.data ? nothing : <ReadFallback read={read} />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <CheckRow
              label={item.clientName}
              detail={dotted(
                capitalized(time.date(item.date, 'short')),
                item.startTime,
                employees.find(({ value }) => value === item.userId)?.label,
              )}
              checked={!leftOut.includes(item.id)}
              onChange={(on) => setLeftOut(on ? leftOut.filter((id) => id !== item.id) : [...leftOut, item.id])}
            />
          </View>
        )}
      />
    </Screen>
  );
}

export function CoverScreen(): ReactElement {
  return (
    <RoleGate only="admin">
      <Cover />
    </RoleGate>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  header: { paddingHorizontal: space.lg, paddingTop: space.lg, gap: space.md },
  row: { marginHorizontal: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));

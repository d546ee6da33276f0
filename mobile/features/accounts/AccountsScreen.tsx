import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchKey } from '@domain/text';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { ReadFallback } from '@/features/sync/ReadFallback';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { serverUrl } from '@/services/api/serverUrl';
import { makeStyles } from '@/theme/makeStyles';
import { AddressDialog } from './AddressDialog';
import { PersonCard } from './PersonCard';
import { usePeople } from './usePeople';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { people, read } = usePeople();
  const [search, setSearch] = useState('');
  const [isAddressShown, setAddressShown] = useState(false);
  const wanted = searchKey(search);
  const found = people.filter(({ displayName, email }) => searchKey(`${displayName} ${email}`).includes(wanted));

  return (
    <Screen
      title={t('accounts.title')}
      backTo="/admin-profile"
      scroll={!read.data}
      padded={false}
      banner={<SyncBanner />}
      action={
        <IconButton
          icon="qr-code-outline"
          tone="onHeader"
          label={t('accounts.address.open')}
          onPress={() => setAddressShown(true)}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('accounts.newAccount')}
          onPress={() => router.push('/admin-profile/accounts/new')}
        />
      }
    >
      {read.data ? (
        <FlashList
          data={[...found.filter((person) => person.active), ...found.filter((person) => !person.active)]}
          keyExtractor={(person) => person.id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <PersonCard person={item} />
            </View>
          )}
          ListHeaderComponent={
            <View style={styles.row}>
              <SearchBox label={t('accounts.search')} value={search} onChangeText={setSearch} />
            </View>
          }
          ListEmptyComponent={<EmptyState icon="search-outline" text={t('common.noMatch')} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <ReadFallback read={read} />
      )}
      {isAddressShown && <AddressDialog address={serverUrl} onClose={() => setAddressShown(false)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingVertical: space.md },
  row: { paddingHorizontal: space.lg, paddingVertical: 6 },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiPages } from '@/services/api';
import { space } from '@/shared/tokens';
import { EmptyState, MenuRow, PagedList, RowGroup, SearchField, useDebounced } from '@/shared/ui';
import { openAdvertiser } from '../links';

export function AdvertiserList() {
  const { t } = useTranslation('adAdmin');
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const advertisers = useApiPages('listAdvertisers', { query: { q } }, { keepPrevious: true });

  return (
    <PagedList
      query={advertisers}
      ListHeaderComponent={
        <SearchField
          label={t('advertisers.search')}
          value={search}
          onChangeText={setSearch}
          style={styles.search}
        />
      }
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <RowGroup>
          <MenuRow
            icon="storefront-outline"
            label={item.name}
            hint={`${t('ads', { count: item.ads })} · ${t('views', { count: item.views })}`}
            onPress={() => openAdvertiser(item.name)}
          />
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t('advertisers.empty')}
          hint={t('advertisers.emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ search: { marginBottom: space.md } });

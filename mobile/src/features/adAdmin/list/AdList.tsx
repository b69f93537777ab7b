import type { AdState } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiPages, useApiQuery } from '@/services/api';
import { space } from '@/shared/tokens';
import { Chip, ChipRow, EmptyState, Notice, PagedList, SearchField, useDebounced } from '@/shared/ui';
import { useIsDesk } from '../desk';
import { openNewAd } from '../links';
import { AdRow } from './AdRow';

const FILTERS = [undefined, 'live', 'paused', 'draft', 'archived'] as const;

function RequestsNotice() {
  const { t } = useTranslation('adShops', { keyPrefix: 'requests' });
  const count = useApiQuery('getQueueCounts').data?.adRequests ?? 0;
  if (count === 0) return null;
  const action = { label: t('review'), href: '/admin/ad-requests' };
  return <Notice icon="megaphone-outline" message={t('waiting', { count })} action={action} />;
}

export function AdList() {
  const { t } = useTranslation('adAdmin');
  const desk = useIsDesk();
  const [search, setSearch] = useState('');
  const [state, setState] = useState<AdState>();
  const q = useDebounced(search);
  const ads = useApiPages('listAdminAds', { query: { q, state } }, { keepPrevious: true });

  const header = (
    <>
      <View style={[styles.toolbar, desk && styles.line]}>
        <SearchField
          label={t('list.search')}
          value={search}
          onChangeText={setSearch}
          style={[styles.search, desk && styles.grow]}
        />
        <ChipRow label={t('list.show')}>
          {FILTERS.map((filter) => (
            <Chip
              key={filter ?? 'current'}
              role="radio"
              label={t(`list.filters.${filter ?? 'current'}`)}
              selected={filter === state}
              onPress={() => setState(filter)}
            />
          ))}
        </ChipRow>
      </View>
      <RequestsNotice />
    </>
  );

  return (
    <PagedList
      query={ads}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => <AdRow ad={item} />}
      empty={
        q || state ? (
          <EmptyState icon="search-outline" title={t('list.noMatch')} hint={t('list.noMatchHint')} />
        ) : (
          <EmptyState
            icon="megaphone-outline"
            title={t('list.empty')}
            hint={t('list.emptyHint')}
            action={{ label: t('list.first'), onPress: openNewAd }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.md },
  // The chips bring their own gutter.
  toolbar: { gap: space.sm, marginHorizontal: -space.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  search: { marginHorizontal: space.lg },
  grow: { flex: 1, marginRight: 0 },
});

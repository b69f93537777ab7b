import type { AdState } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiPages } from '@/services/api';
import { space } from '@/shared/tokens';
import { Chip, ChipRow, EmptyState, PagedList, SearchField, useDebounced } from '@/shared/ui';
import { useIsDesk } from '../desk';
import { openNewAd } from '../links';
import { AdRow } from './AdRow';

const FILTERS = [undefined, 'live', 'paused', 'draft', 'archived'] as const;

export function AdList() {
  const { t } = useTranslation('adAdmin');
  const desk = useIsDesk();
  const [search, setSearch] = useState('');
  const [state, setState] = useState<AdState>();
  const q = useDebounced(search);
  const ads = useApiPages('listAdminAds', { query: { q, state } }, { keepPrevious: true });

  return (
    <>
      <View style={desk && styles.toolbar}>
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
      <PagedList
        key={JSON.stringify([q, state])}
        query={ads}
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
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
  grow: { flex: 1, marginRight: 0 },
});

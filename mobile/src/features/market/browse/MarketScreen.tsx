import { cleanLine, type Category } from '@marketplace/contract';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/shared/tokens';
import { EmptyState, Fab, IconButton, Screen, SearchField, useDebounced } from '@/shared/ui';
import { useCurrencyHabit } from '../habits';
import { AppliedFilters, countApplied } from './AppliedFilters';
import { CategoryChips } from './CategoryChips';
import { FilterSheet } from './FilterSheet';
import { MarketGrid } from './MarketGrid';
import type { Refinements } from './refinements';
import { FEW_COLUMNS, useColumns } from './useColumns';

export function MarketScreen() {
  const { t } = useTranslation('market');
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<Category>();
  const [applied, setApplied] = useState<Refinements>({});
  const [filtering, setFiltering] = useState(false);

  const q = useDebounced(cleanLine(search)) || undefined;
  const filters = useMemo(() => ({ q, category, ...applied }), [q, category, applied]);
  const count = countApplied(applied);
  const columns = useColumns();
  useCurrencyHabit();

  function clearAll() {
    setSearch('');
    setCategory(undefined);
    setApplied({});
  }

  const empty =
    q || category || count > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('noMatch.title')}
        hint={t('noMatch.hint')}
        action={{ label: t('noMatch.clear'), onPress: clearAll }}
      />
    ) : (
      <EmptyState
        icon="storefront-outline"
        title={t('empty.title')}
        hint={t('empty.hint')}
        action={{ label: t('empty.action'), onPress: () => router.push('/listing/new') }}
      />
    );

  return (
    <Screen
      large
      wide={columns > FEW_COLUMNS}
      title={t('title')}
      actions={
        <IconButton
          icon="options-outline"
          variant={count > 0 ? 'selected' : 'inset'}
          label={count > 0 ? t('filters.inUse', { count }) : t('filters.title')}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField label={t('search')} value={search} onChangeText={setSearch} style={styles.search} />
        <CategoryChips category={category} onChange={setCategory} />
        {count > 0 && <AppliedFilters applied={applied} onChange={setApplied} />}
      </View>
      <MarketGrid filters={filters} columns={columns} empty={empty} />
      <Fab icon="add" label={t('create')} href="/listing/new" />
      {filtering && (
        <FilterSheet
          applied={applied}
          onApply={(refinements) => {
            setApplied(refinements);
            setFiltering(false);
          }}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.xs },
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});

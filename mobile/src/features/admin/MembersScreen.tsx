import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiPages } from '@/services/api';
import { space } from '@/shared/tokens';
import {
  Column,
  Divider,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  useDebounced,
} from '@/shared/ui';
import { ManagedMemberRow } from './ManagedMemberRow';

const FILTERS = ['all', 'creators', 'suspended'] as const;

export function MembersScreen() {
  const { t } = useTranslation('admin', { keyPrefix: 'members' });
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = { q: useDebounced(typed) || undefined, only: filter === 'all' ? undefined : filter };
  const members = useApiPages('listManagedMembers', { query }, { keepPrevious: true });

  return (
    <Screen title={t('title')}>
      <Column style={styles.filters}>
        <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
        <SegmentedControl
          label={t('show')}
          options={FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <PagedList
        key={JSON.stringify(query)}
        query={members}
        renderItem={({ item }) => <ManagedMemberRow member={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        empty={<EmptyState icon="people-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingTop: 0, paddingRight: space.xs },
});

import { cleanLine, type PersonCard } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inviteSomeone, useNextSteps } from '@/features/joining';
import { MemberCard } from '@/features/profile';
import { useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { space } from '@/shared/tokens';
import { Correction, EmptyState, PagedList, Screen, SearchField, useDebounced } from '@/shared/ui';
import { useMe } from '@/store/session';
import { FilterBar, type PeopleFilters } from './FilterBar';

const renderCard = ({ item }: { item: PersonCard }) => (
  <MemberCard member={item} href={`/people/${item.id}`} />
);

export function DiscoverScreen() {
  const { t } = useTranslation(['discover', 'joining']);
  const { near } = useDeviceLocation();
  const { geo } = useMe();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<PeopleFilters>({});

  // The place can go after a distance was chosen, as when the permission is withdrawn.
  const filters = { ...chosen, km: (near ?? geo) ? chosen.km : undefined };
  const query = { ...filters, q: useDebounced(cleanLine(search)) || undefined };
  const people = useApiPages('listPeople', { query }, { near, keepPrevious: true });
  const nextSteps = useNextSteps();
  const narrowed = Object.values(query).some(Boolean);

  function clearAll() {
    setSearch('');
    setChosen({});
  }

  const empty = narrowed ? (
    <EmptyState
      icon="search-outline"
      title={t('noMatch.title')}
      action={{ label: t('noMatch.clear'), onPress: clearAll }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('empty.title')}
      hint={t('empty.hint')}
      action={{ label: t('joining:share.action'), onPress: inviteSomeone }}
    />
  );

  return (
    <Screen large title={t('title')}>
      <View style={styles.controls}>
        <SearchField label={t('search')} value={search} onChangeText={setSearch} style={styles.search} />
        <FilterBar filters={filters} onChange={setChosen} />
      </View>
      <PagedList
        // Other filters make another list, which starts at its top.
        key={JSON.stringify(query)}
        query={nextSteps.undecided ? { ...people, data: undefined, items: [] } : people}
        renderItem={renderCard}
        ListHeaderComponent={narrowed ? <Correction pages={people.data?.pages} /> : nextSteps.card}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.xs },
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});

import type { ListingCard as Listing } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshScreen, useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { space } from '@/shared/tokens';
import { Column, PagedList, Section, Text } from '@/shared/ui';
import { useFewColumns } from './browse/useColumns';
import { CELL_PADDING, gridStyles, ListingCard, ListingSkeletons } from './ListingCard';

const renderCard = ({ item }: { item: Listing }) => (
  <View style={gridStyles.cell}>
    <ListingCard listing={item} />
  </View>
);

/** A member's active listings, which scroll with the `header` above them. */
export function MemberListings({ memberId, header }: { memberId: string; header: ReactNode }) {
  const { t } = useTranslation('market');
  const { near } = useDeviceLocation();
  const listings = useApiPages('listListings', { query: { ownerId: memberId } }, { near });
  const columns = useFewColumns();
  return (
    <PagedList
      tabIndex={0}
      query={{ ...listings, refetch: refreshScreen }}
      numColumns={columns}
      renderItem={renderCard}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Column gap="lg" style={gridStyles.cell}>
          {header}
          <Section title={t('member.title')} />
        </Column>
      }
      skeleton={<ListingSkeletons count={columns} columns={columns} />}
      empty={
        <Text tone="secondary" style={gridStyles.cell}>
          {t('member.empty')}
        </Text>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - CELL_PADDING, paddingTop: space.lg - CELL_PADDING },
});

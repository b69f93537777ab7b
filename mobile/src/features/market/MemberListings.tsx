import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiPages } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { QueryView, Section, ShowMore, Text } from '@/shared/ui';
import { CELL_PADDING, gridStyles, ListingCard, ListingSkeletons } from './ListingCard';

/** A titled section of a member's active listings, for a screen that scrolls by itself. */
export function MemberListings({ memberId }: { memberId: string }) {
  const { t } = useTranslation('market');
  const { near } = useDeviceLocation();
  const listings = useApiPages('listListings', { query: { ownerId: memberId } }, { near });

  return (
    <Section title={t('member.title')}>
      <View style={styles.grid}>
        <QueryView query={listings} skeleton={<ListingSkeletons count={2} />}>
          {() => (
            <View style={gridStyles.wrap}>
              {listings.items.map((listing) => (
                <View key={listing.id} style={gridStyles.half}>
                  <ListingCard listing={listing} />
                </View>
              ))}
              {listings.items.length === 0 && (
                <Text tone="secondary" style={gridStyles.cell}>
                  {t('member.empty')}
                </Text>
              )}
            </View>
          )}
        </QueryView>
      </View>
      <ShowMore query={listings} />
    </Section>
  );
}

const styles = StyleSheet.create({ grid: { margin: -CELL_PADDING } });

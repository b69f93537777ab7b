import { isForSale, type ListingSummary } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { formatPrice } from '@/shared/format';
import { Column, EmptyState, Loading, MenuRow, QueryView, RowGroup, ShowMore, Text } from '@/shared/ui';

export function ListingChoices({ onChoose }: { onChoose: (listing: ListingSummary) => void }) {
  const { t } = useTranslation('escrow', { keyPrefix: 'request' });
  const listings = useApiPages('listMyListings', { query: {} });
  const forSale = listings.items.filter(({ status }) => isForSale(status));
  if (listings.awaitsFresh) return <Loading />;

  return (
    <QueryView query={listings}>
      {() =>
        forSale.length === 0 && !listings.hasNextPage ? (
          <EmptyState icon="pricetag-outline" title={t('none')} hint={t('noneHint')} />
        ) : (
          <Column>
            <Text tone="secondary">{t('choose')}</Text>
            <RowGroup>
              {forSale.map((listing) => (
                <MenuRow
                  key={listing.id}
                  label={listing.title}
                  hint={formatPrice(listing.price, listing.currency)}
                  onPress={() => onChoose(listing)}
                />
              ))}
            </RowGroup>
            <ShowMore query={listings} />
          </Column>
        )
      }
    </QueryView>
  );
}

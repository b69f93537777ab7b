import type { ListingCard, ListingDetail } from '@marketplace/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findCard, useApiQuery } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { space } from '@/shared/tokens';
import { Column, FallbackScreen, isGone, QueryFallback, Skeleton, SkeletonRows } from '@/shared/ui';

const PHOTO_HEIGHT = 280;

interface WithListingProps {
  /** Of the screen that stands in while there is no listing to show. */
  title: string;
  children: (listing: ListingDetail) => ReactNode;
  /** Shows the listing's card until the whole arrives. `rest` says that it is loading, or why it is not. */
  meanwhile?: (card: ListingCard, rest: ReactNode) => ReactNode;
}

/** Loads the listing that the address names. One that has gone says so, even if a copy is cached. */
export function WithListing({ title, children, meanwhile }: WithListingProps) {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { near } = useDeviceLocation();
  const listing = useApiQuery('getListing', { params: { id } }, { near });
  if (listing.data && !isGone(listing)) return children(listing.data);
  const card = meanwhile && !isGone(listing) && findCard(['listListings', 'listMyListings'], id);
  if (card) return meanwhile(card, <QueryFallback query={listing} skeleton={<SkeletonRows count={1} />} />);

  const skeleton = (
    <Column>
      <Skeleton height={PHOTO_HEIGHT} radius="lg" />
      <Skeleton width="40%" height={space.xl} />
      <Skeleton width="80%" height={space.lg} />
    </Column>
  );
  const browse = { label: t('detail.browse'), onPress: () => router.dismissTo('/market') };
  const gone = { icon: 'pricetag-outline', title: t('detail.gone'), action: browse } as const;
  return <FallbackScreen title={title} query={listing} skeleton={skeleton} gone={gone} />;
}

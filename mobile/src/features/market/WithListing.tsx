import type { ListingDetail } from '@marketplace/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import { space } from '@/shared/tokens';
import { Column, EmptyState, QueryFallback, Screen, Skeleton } from '@/shared/ui';

const PHOTO_HEIGHT = 280;

interface WithListingProps {
  /** Of the screen that stands in while there is no listing to show. */
  title: string;
  children: (listing: ListingDetail) => ReactNode;
}

/** Loads the listing that the address names. One that has gone says so, even if a copy is cached. */
export function WithListing({ title, children }: WithListingProps) {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { near } = useDeviceLocation();
  const listing = useApiQuery('getListing', { params: { id } }, { near });
  const gone = listing.error?.status === 404;
  if (listing.data && !gone) return children(listing.data);

  const skeleton = (
    <Column>
      <Skeleton height={PHOTO_HEIGHT} radius="lg" />
      <Skeleton width="40%" height={space.xl} />
      <Skeleton width="80%" height={space.lg} />
    </Column>
  );
  return (
    <Screen scroll title={title}>
      {gone ? (
        <EmptyState
          icon="pricetag-outline"
          tone="neutral"
          title={t('detail.gone')}
          action={{ label: t('detail.browse'), onPress: () => router.dismissTo('/market') }}
        />
      ) : (
        <QueryFallback query={listing} skeleton={skeleton} />
      )}
    </Screen>
  );
}

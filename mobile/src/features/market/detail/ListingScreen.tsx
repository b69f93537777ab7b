import type { ListingCard, ListingDetail } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { askToReport } from '@/features/reports';
import { refreshScreen } from '@/services/api';
import { formatRelative, priceLabel, shownTown } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Badge, Card, Column, Hint, IconButton, Notice, Row, Screen, Section, Text } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { useMe } from '@/store/session';
import { CATEGORY_ICONS, placeLabel } from '../labels';
import { PromotedBadge } from '../ListingCover';
import { GrantCard, PromotionCard } from '../owner/PromotionCard';
import { WithListing } from '../WithListing';
import { BuyerBar, OwnerBar } from './ActionBars';
import { PhotoPager } from './PhotoPager';
import { SellerCard } from './SellerCard';
import { shareListing } from './shareListing';

/** Only its card, until the whole has arrived. */
type Known = ListingCard & Partial<ListingDetail>;

function Headline({ listing, own }: { listing: Known; own: boolean }) {
  const { t } = useTranslation('market');
  const unit = usePreferences((preferences) => preferences.unit);
  const place = own ? shownTown(listing) : placeLabel(listing, unit);
  return (
    <Column gap="xs">
      <Row wrap gap="xs" style={styles.badges}>
        {listing.promotedUntil && listing.status === 'active' && <PromotedBadge />}
        <Badge tone="info" label={t(`types.${listing.type}`)} />
        <Badge
          tone="info"
          icon={CATEGORY_ICONS[listing.category]}
          label={t(`categories.${listing.category}`)}
        />
      </Row>
      <Text variant="heading" selectable>
        {listing.title}
      </Text>
      <Text variant="title" tone="primary" heading={false}>
        {priceLabel(listing)}
      </Text>
      <Hint>
        {[place, listing.createdAt && t('detail.listed', { when: formatRelative(listing.createdAt) })]
          .filter(Boolean)
          .join(' · ')}
      </Hint>
    </Column>
  );
}

function Listing({ listing, rest }: { listing: Known; rest?: ReactNode }) {
  const { t } = useTranslation('market');
  const me = useMe();
  const online = useOnline();
  const own = me.id === listing.ownerId;

  const { id, status, thumbUrl, description, seller } = listing;
  const gallery = listing.gallery ?? (thumbUrl ? [{ url: thumbUrl, thumbUrl }] : []);

  return (
    <Screen
      scroll
      title={t('detail.title')}
      onRefresh={refreshScreen}
      actions={
        <>
          {status !== 'paused' && status !== 'held' && (
            <IconButton icon="share-outline" label={t('share.title')} onPress={() => shareListing(listing)} />
          )}
          {!own && (
            <IconButton
              icon="flag-outline"
              label={t('detail.report')}
              disabled={!online}
              onPress={() => askToReport('listing', id)}
            />
          )}
        </>
      }
      footer={own ? <OwnerBar listing={listing} /> : <BuyerBar listing={listing} />}
    >
      {gallery.length > 0 && (
        <View style={styles.toEdges}>
          <PhotoPager key={gallery.map((photo) => photo.thumbUrl).join()} photos={gallery} />
        </View>
      )}
      {status !== 'active' && status !== 'deleted' && (
        <Notice tone="warning" message={t(`detail.${status}`)} />
      )}
      <Headline listing={listing} own={own} />
      {own && <PromotionCard listing={listing} />}
      {me.role === 'admin' && <GrantCard listing={listing} />}
      {rest}
      {description ? (
        <Section quiet title={t('fields.description')}>
          <Card>
            <Text selectable>{description}</Text>
          </Card>
        </Section>
      ) : null}
      {seller && (
        <Section quiet title={t('detail.seller')}>
          <SellerCard seller={seller} />
        </Section>
      )}
    </Screen>
  );
}

export function ListingScreen() {
  const { t } = useTranslation('market');
  return (
    <WithListing title={t('detail.title')} meanwhile={(card, rest) => <Listing listing={card} rest={rest} />}>
      {(listing) => <Listing listing={listing} />}
    </WithListing>
  );
}

const styles = StyleSheet.create({
  toEdges: { margin: -space.lg, marginBottom: 0 },
  badges: { marginBottom: space.xs },
});

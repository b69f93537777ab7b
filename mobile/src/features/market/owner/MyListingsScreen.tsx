import { isolate, type ListingCard } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoticeAlerts } from '@/features/notices';
import { useApiPages } from '@/services/api';
import { priceLabel } from '@/shared/format';
import { space } from '@/shared/tokens';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  Fab,
  FAB_CLEARANCE,
  flex,
  IconButton,
  PagedList,
  Row,
  Screen,
  Tappable,
  Text,
  thumbnail,
  useCramped,
} from '@/shared/ui';
import { ListingCover, PromotedBadge } from '../ListingCover';
import { useOwnerActions } from './useOwnerActions';

const STATUS_TONES = {
  active: 'success',
  paused: 'warning',
  sold: 'neutral',
  held: 'danger',
  deleted: 'danger',
} as const;

function OwnListing({ listing, onManage }: { listing: ListingCard; onManage: () => void }) {
  const { t } = useTranslation('market');
  const { id, title, status, promotedUntil } = listing;
  const roomy = !useCramped();
  return (
    <Card flush style={styles.card}>
      <Tappable role="link" href={`/listing/${id}`} style={styles.link}>
        {roomy && <ListingCover listing={listing} style={thumbnail} />}
        <Column gap="xs" style={flex.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="price">{priceLabel(listing)}</Text>
          <Row wrap gap="xs">
            <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
            {promotedUntil && status === 'active' && <PromotedBadge />}
          </Row>
        </Column>
      </Tappable>
      <IconButton
        icon="ellipsis-vertical"
        variant="muted"
        label={t('manage.of', { title: isolate(title) })}
        onPress={onManage}
      />
    </Card>
  );
}

export function MyListingsScreen() {
  const { t } = useTranslation('market');
  const listings = useApiPages('listMyListings', { query: {} });
  const { manage } = useOwnerActions();

  return (
    <Screen title={t('mine.title')}>
      <NoticeAlerts style={styles.alert} />
      <PagedList
        query={listings}
        renderItem={({ item }) => <OwnListing listing={item} onManage={() => manage(item)} />}
        empty={<EmptyState icon="pricetags-outline" title={t('mine.empty')} hint={t('mine.hint')} />}
        contentContainerStyle={styles.list}
      />
      <Fab icon="add" label={t('create')} href="/listing/new" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  alert: { marginHorizontal: space.lg, marginTop: space.md },
  list: { paddingBottom: FAB_CLEARANCE },
  card: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
});

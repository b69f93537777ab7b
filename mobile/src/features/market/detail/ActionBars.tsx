import type { ListingCard } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenChat } from '@/features/chat';
import { space } from '@/shared/tokens';
import { Button, goBack, Row, useCramped } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { editListing, useOwnerActions } from '../owner/useOwnerActions';

const useShare = () => [styles.half, useCramped() && styles.whole];

export function BuyerBar({ listing }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const share = useShare();
  const online = useOnline();
  const openChat = useOpenChat();
  const about = {
    memberId: listing.ownerId,
    listingId: listing.status === 'active' ? listing.id : undefined,
  };
  return (
    <Row wrap style={styles.bar}>
      <Button
        label={t('detail.message')}
        variant="outline"
        disabled={!online}
        onPress={() => openChat(about)}
        style={share}
      />
      {about.listingId && (
        <Button label={t('detail.buy')} onPress={() => openChat({ ...about, toBuy: true })} style={share} />
      )}
    </Row>
  );
}

export function OwnerBar({ listing }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const share = useShare();
  const { manage } = useOwnerActions(goBack);
  return (
    <Row wrap style={styles.bar}>
      <Button label={t('manage.title')} variant="secondary" onPress={() => manage(listing)} style={share} />
      <Button label={t('manage.edit')} onPress={() => editListing(listing.id)} style={share} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  whole: { minWidth: '100%' },
  half: { flex: 1, paddingHorizontal: space.sm },
});

import type { ListingCard } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenChat } from '@/features/chat';
import { space } from '@/shared/tokens';
import { Button, goBack, Row } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { editListing, useOwnerActions } from '../owner/useOwnerActions';

export function BuyerBar({ listing }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const online = useOnline();
  const openChat = useOpenChat();
  const about = {
    memberId: listing.ownerId,
    listingId: listing.status === 'active' ? listing.id : undefined,
  };
  return (
    <Row style={styles.bar}>
      <Button
        label={t('detail.message')}
        variant="outline"
        disabled={!online}
        onPress={() => openChat(about)}
        style={styles.half}
      />
      {about.listingId && (
        <Button
          label={t('detail.buy')}
          onPress={() => openChat({ ...about, toBuy: true })}
          style={styles.half}
        />
      )}
    </Row>
  );
}

export function OwnerBar({ listing }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const { manage } = useOwnerActions(goBack);
  return (
    <Row style={styles.bar}>
      <Button
        label={t('manage.title')}
        variant="secondary"
        onPress={() => manage(listing)}
        style={styles.half}
      />
      <Button label={t('manage.edit')} onPress={() => editListing(listing.id)} style={styles.half} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  half: { flex: 1, paddingHorizontal: space.sm },
});

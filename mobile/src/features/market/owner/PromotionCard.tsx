import { PROMOTION_DAYS as days, type ListingCard } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery, useServerInfo } from '@/services/api';
import { formatDate } from '@/shared/format';
import { Button, Card, IconDisc, Row, SwitchRow, Text } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { promoteListing } from './purchases';
import { useReceipts } from './receipts';

function useOffer(): string {
  const { t } = useTranslation('market');
  const simulated = useServerInfo()?.mode === 'local';
  const hasSpare = Boolean(useApiQuery('getPromotionCredits', {}, { quiet: true }).data?.credits);
  return [t('promotion.pitch'), hasSpare ? t('promotion.credit') : simulated && t('promotion.simulated')]
    .filter(Boolean)
    .join(' ');
}

/** For a listing that is not published yet. */
export function PromotionSwitch(props: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslation('market');
  return (
    <Card tone="warning">
      <SwitchRow icon="flash" label={t('promotion.buy', { days })} hint={useOffer()} {...props} />
    </Card>
  );
}

export function PromotionCard({ listing: { id, status, promotedUntil } }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const online = useOnline();
  const offer = useOffer();
  const purchase = useMutation({ mutationFn: () => promoteListing(id) });
  const me = useMe();
  const unconfirmed = useReceipts((receipts) => receipts[me.id]?.some(({ listingId }) => listingId === id));
  const waiting = unconfirmed && !purchase.isPending;
  if (status !== 'active') return null;

  return (
    <Card tone="warning">
      <Row gap="md">
        <IconDisc icon="flash" tone="gold" />
        <View style={styles.words}>
          {promotedUntil && (
            <Text variant="strong">{t('promotion.until', { date: formatDate(promotedUntil) })}</Text>
          )}
          <Text variant="small">{waiting ? t('promotion.waiting') : offer}</Text>
        </View>
      </Row>
      <Button
        label={t(promotedUntil ? 'promotion.extend' : 'promotion.buy', { days })}
        variant="outline"
        size="small"
        busy={purchase.isPending}
        disabled={!online || waiting}
        onPress={() => purchase.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

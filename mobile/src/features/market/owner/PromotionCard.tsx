import { PROMOTION_DAYS as days, type ListingCard } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation, useApiQuery, useServerInfo } from '@/services/api';
import { formatDate } from '@/shared/format';
import { Button, Card, flex, IconDisc, Row, showToast, SwitchRow, Text } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { promoteListing } from './purchases';
import { useReceipts } from './receipts';

/** Null where there is nothing to buy and no purchase to spend. */
function useOffer(): string | null {
  const { t } = useTranslation('market');
  const info = useServerInfo();
  const simulated = info?.mode === 'local';
  const hasSpare = Boolean(useApiQuery('getPromotionCredits', {}, { quiet: true }).data?.credits);
  if (!info?.billing && !hasSpare) return null;
  return [t('promotion.pitch'), hasSpare ? t('promotion.credit') : simulated && t('promotion.simulated')]
    .filter(Boolean)
    .join(' ');
}

/** For a listing that is not published yet. */
export function PromotionSwitch(props: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslation('market');
  const offer = useOffer();
  if (!offer) return null;
  return (
    <Card tone="warning">
      <SwitchRow icon="flash" label={t('promotion.buy', { days })} hint={offer} {...props} />
    </Card>
  );
}

function Promotion({
  until,
  note,
  children,
}: {
  until: string | null;
  note: string | null;
  children: ReactNode;
}) {
  const { t } = useTranslation('market');
  return (
    <Card tone="warning">
      <Row gap="md">
        <IconDisc icon="flash" tone="gold" />
        <View style={flex.fill}>
          {until && <Text variant="strong">{t('promotion.until', { date: formatDate(until) })}</Text>}
          {note && <Text variant="small">{note}</Text>}
        </View>
      </Row>
      {children}
    </Card>
  );
}

/** For the seller. */
export function PromotionCard({ listing: { id, status, promotedUntil } }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const online = useOnline();
  const offer = useOffer();
  const purchase = useMutation({ mutationFn: () => promoteListing(id) });
  const me = useMe();
  const unconfirmed = useReceipts((receipts) => receipts[me.id]?.some(({ listingId }) => listingId === id));
  const waiting = unconfirmed && !purchase.isPending;
  if (status !== 'active' || !(offer ?? promotedUntil)) return null;

  return (
    <Promotion until={promotedUntil} note={waiting ? t('promotion.waiting') : offer}>
      {offer && (
        <Button
          label={t(promotedUntil ? 'promotion.extend' : 'promotion.buy', { days })}
          variant="outline"
          size="small"
          busy={purchase.isPending}
          disabled={!online || waiting}
          onPress={() => purchase.mutate()}
        />
      )}
    </Promotion>
  );
}

/** For an admin. */
export function GrantCard({ listing: { id, status, promotedUntil } }: { listing: ListingCard }) {
  const { t } = useTranslation('market');
  const online = useOnline();
  const grant = useApiMutation('grantPromotion', {
    question: {
      icon: 'flash',
      title: t('promotion.grantTitle', { days }),
      message: t('promotion.grantMessage'),
      confirmLabel: t('promotion.grant'),
    },
    onSuccess: () => showToast(t('promotion.granted')),
  });
  if (status !== 'active') return null;

  return (
    <Promotion until={promotedUntil} note={t('promotion.grantHint')}>
      <Button
        label={t('promotion.grant')}
        variant="outline"
        size="small"
        busy={grant.isPending}
        disabled={!online}
        onPress={() => grant.mutate({ params: { id } })}
      />
    </Promotion>
  );
}

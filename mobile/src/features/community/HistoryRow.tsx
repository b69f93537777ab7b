import type { PointEvent, PointReason } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatNumber } from '@/shared/format';
import { Card, IconDisc, Text, type IconName, TitleAndHint } from '@/shared/ui';

const REASON_ICONS: Record<PointReason, IconName> = {
  profile_complete: 'person',
  listing_created: 'pricetag',
  sale_completed: 'bag-check',
  programme_joined: 'sparkles',
  admin_adjust: 'options',
};

export function HistoryRow({ event: { reason, points, at } }: { event: PointEvent }) {
  const { t } = useTranslation('community');
  return (
    <Card accessible row>
      <IconDisc icon={REASON_ICONS[reason]} />
      <TitleAndHint title={t(`reasons.${reason}`)} hint={formatDateTime(at)} />
      <Text variant="price" tone={points > 0 ? 'success' : 'danger'}>
        {points > 0 ? '+' : ''}
        {formatNumber(points)}
      </Text>
    </Card>
  );
}

import type { PointEvent, PointReason } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime, formatNumber } from '@/shared/format';
import { space } from '@/shared/tokens';
import { Card, flex, Hint, IconDisc, Text, type IconName } from '@/shared/ui';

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
    <Card accessible style={styles.row}>
      <IconDisc icon={REASON_ICONS[reason]} />
      <View style={flex.fill}>
        <Text variant="bodyStrong">{t(`reasons.${reason}`)}</Text>
        <Hint>{formatDateTime(at)}</Hint>
      </View>
      <Text variant="price" tone={points > 0 ? 'success' : 'danger'}>
        {points > 0 ? '+' : ''}
        {formatNumber(points)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
});

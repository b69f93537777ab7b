import { isolate, type LeaderboardEntry, type PointEvent, type PointReason } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime, formatNumber } from '@/shared/format';
import { radii, sizes, space, tints } from '@/shared/tokens';
import { Avatar, Badge, Card, IconDisc, Row, Text, type IconName } from '@/shared/ui';
import { useMe } from '@/store/session';

const PODIUM = [tints.gold, { ...tints.neutral, fill: tints.neutral.border }, tints.warning];

export function LeaderRow({ entry: { rank, points, member } }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation(['community', 'common']);
  const isOwn = member.id === useMe().id;
  const { fill, text } = PODIUM[rank - 1] ?? tints.neutral;
  const name = isolate(member.displayName);

  return (
    <Card
      tone={isOwn ? 'info' : undefined}
      aria-label={t('entry', { rank, name, points: t('common:points', { count: points }) })}
      onPress={() => router.push(`/people/${member.id}`)}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: fill }]}>
        <Text variant="price" color={text}>
          {rank}
        </Text>
      </View>
      <Avatar member={member} size="xs" />
      <Row wrap gap="xs" style={styles.fill}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.shrink}>
          {member.displayName}
        </Text>
        {isOwn && <Badge label={t('you')} tone="gold" />}
        {member.demo && <Badge label={t('common:demo')} />}
      </Row>
      <Text variant="price" tone="warning">
        {formatNumber(points)}
      </Text>
    </Card>
  );
}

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
      <View style={styles.fill}>
        <Text variant="bodyStrong">{t(`reasons.${reason}`)}</Text>
        <Text variant="small" tone="secondary">
          {formatDateTime(at)}
        </Text>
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
  tile: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

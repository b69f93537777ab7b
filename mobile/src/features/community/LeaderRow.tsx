import { isolate, type LeaderboardEntry } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/shared/format';
import { radii, sizes, tints } from '@/shared/tokens';
import { Avatar, Badge, Card, flex, MemberName, spokenName, Text } from '@/shared/ui';
import { useMe } from '@/store/session';

const PODIUM = [tints.gold, { ...tints.neutral, fill: tints.neutral.border }, tints.warning];

export function LeaderRow({ entry: { rank, points, member } }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation(['community', 'common']);
  const isOwn = member.id === useMe().id;
  const { fill, text } = PODIUM[rank - 1] ?? tints.neutral;
  const name = isolate(spokenName(member));

  return (
    <Card
      tone={isOwn ? 'info' : undefined}
      aria-label={t('entry', { rank, name, points: t('common:points', { count: points }) })}
      href={`/people/${member.id}`}
      row
    >
      <View style={[styles.tile, { backgroundColor: fill }]}>
        <Text variant="price" color={text}>
          {rank}
        </Text>
      </View>
      <Avatar member={member} size="xs" />
      <MemberName member={member} variant="bodyStrong" numberOfLines={2} style={flex.fill}>
        {isOwn && <Badge label={t('you')} tone="gold" />}
        {member.demo && <Badge label={t('common:demo')} />}
      </MemberName>
      <Text variant="price" tone="warning">
        {formatNumber(points)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});

import type { Leaderboard, LeaderboardPeriod } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/shared/format';
import { colors, radii, space } from '@/shared/tokens';
import { Column, flex, Icon, ProgressBar, Row, Text } from '@/shared/ui';
import { useMe } from '@/store/session';

function Rank({ period, board }: { period: LeaderboardPeriod; board?: Leaderboard }) {
  const { t } = useTranslation(['community', 'common']);
  const rank = board?.own.rank;
  const place = rank ? t('rank', { rank }) : t('unranked');
  return (
    <View accessible style={styles.rank}>
      <Text variant="small" tone="onFill">
        {t(`views.${period}`)}
      </Text>
      <Text variant="strong" tone="onFill">
        {board ? place : '–'}
      </Text>
      {board && (
        <Text variant="small" tone="onFill">
          {t('common:points', { count: board.own.points })}
        </Text>
      )}
    </View>
  );
}

/** The way to the nearest place on the board that is above the member's own. */
function Progress({ board: { own, items } }: { board: Leaderboard }) {
  const { t } = useTranslation('community');
  const above = items.filter(({ rank }) => own.rank === null || rank < own.rank).at(-1);
  if (!above && own.rank !== 1) return null;

  // A tie goes to whoever came first, so it takes one point more, and that passes everyone with that total.
  const target = above ? above.points + 1 : own.points;
  const rank = items.find(({ points }) => points < target)?.rank;
  const words = above ? t('toPass', { count: target - own.points, rank }) : t('leading');
  return (
    <Column gap="sm">
      <ProgressBar value={own.points / target} label={words} color={colors.gold} trackColor={colors.scrim} />
      <Text variant="small" tone="onFill">
        {words}
      </Text>
    </Column>
  );
}

interface PointsCardProps {
  boards: Record<LeaderboardPeriod, Leaderboard | undefined>;
  period: LeaderboardPeriod;
}

export function PointsCard({ boards, period }: PointsCardProps) {
  const { t } = useTranslation('community');
  const { points } = useMe();
  const board = boards[period];
  return (
    <View style={styles.card}>
      <Row>
        <View accessible style={flex.fill}>
          <Text variant="label" tone="onFill">
            {t('yourPoints')}
          </Text>
          <Text variant="display" tone="onFill" testID="own-points">
            {formatNumber(boards.all?.own.points ?? points)}
          </Text>
        </View>
        <Icon name="trophy" size="xl" color={colors.gold} />
      </Row>
      <Row wrap>
        <Rank period="week" board={boards.week} />
        <Rank period="all" board={boards.all} />
      </Row>
      {board && <Progress board={board} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radii.xl, backgroundColor: colors.navy },
  rank: { flexGrow: 1, flexBasis: '40%' },
});

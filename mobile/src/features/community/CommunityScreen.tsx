import { LEADERBOARD_PERIODS, type LeaderboardEntry, type PointEvent } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshScreen, useApiPages, useApiQuery } from '@/services/api';
import { space } from '@/shared/tokens';
import {
  Column,
  EmptyState,
  Hint,
  MenuRow,
  PagedList,
  RowGroup,
  Screen,
  SegmentedControl,
} from '@/shared/ui';
import { HistoryRow } from './HistoryRow';
import { LeaderRow } from './LeaderRow';
import { PointsCard } from './PointsCard';

const VIEWS = [...LEADERBOARD_PERIODS, 'history'] as const;
const ONE_PAGE = { loadMore: () => undefined, isFetchingNextPage: false, isFetchNextPageError: false };

export function CommunityScreen() {
  const { t } = useTranslation(['community', 'creators']);
  const [view, setView] = useState<(typeof VIEWS)[number]>('week');
  const week = useApiQuery('getLeaderboard', { query: { period: 'week' } });
  const all = useApiQuery('getLeaderboard', { query: { period: 'all' } });
  const history = useApiPages('listPointHistory', { query: {} }, { enabled: view === 'history' });

  const period = view === 'week' ? 'week' : 'all';
  const board = { week, all }[period];
  const list = view === 'history' ? history : { ...board, ...ONE_PAGE, items: board.data?.items ?? [] };

  const header = (
    <Column style={styles.header}>
      <PointsCard boards={{ week: week.data, all: all.data }} period={period} />
      <RowGroup>
        <MenuRow icon="sparkles-outline" label={t('creators:title')} href="/creators" />
      </RowGroup>
      <SegmentedControl
        label={t('view')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view !== 'history' && <Hint>{t(`scope.${view}`)}</Hint>}
    </Column>
  );

  return (
    <Screen large title={t('title')}>
      <PagedList<LeaderboardEntry | PointEvent>
        query={{ ...list, refetch: refreshScreen }}
        ListHeaderComponent={header}
        keyExtractor={(row) => ('rank' in row ? row.member.id : String(row.id))}
        getItemType={(row) => ('rank' in row ? 'leader' : 'event')}
        renderItem={({ item }) => ('rank' in item ? <LeaderRow entry={item} /> : <HistoryRow event={item} />)}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t(view === 'history' ? 'emptyHistory' : 'emptyBoard')}
            hint={t('howToEarn')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });

import type { AdRequest, AdStatus } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { viewsText } from '@/features/adAdmin';
import { Badge, Column, Hint, ProgressBar, Text } from '@/shared/ui';

const TONES = {
  waiting: 'warning',
  declined: 'danger',
  approved: 'info',
  running: 'success',
  paused: 'warning',
  targetGone: 'warning',
  finished: 'neutral',
} as const;

/** An ad that only waits for its dates, hours or pace counts as approved. */
const OF_STATUS: Partial<Record<AdStatus, keyof typeof TONES>> = {
  running: 'running',
  aheadOfPace: 'running',
  dailyCapReached: 'running',
  paused: 'paused',
  targetGone: 'targetGone',
  archived: 'finished',
  ended: 'finished',
  totalCapReached: 'finished',
};

/** The admins' answer, and how far the ad has got since. */
export function Standing({ request: { answer, declineReason, run } }: { request: AdRequest }) {
  const { t } = useTranslation('advertise');
  const standing = (run && OF_STATUS[run.status]) ?? answer;
  const views = run && viewsText(run.totalViews, run.totalCap);
  return (
    <Column gap="sm">
      <Badge label={t(`standing.${standing}.label`)} tone={TONES[standing]} />
      <Hint>{t(declineReason ? 'reason' : `standing.${standing}.hint`)}</Hint>
      {declineReason ? <Text>{declineReason}</Text> : null}
      {views && <Text variant="label">{views}</Text>}
      {views && run.totalCap !== null && <ProgressBar value={run.totalViews / run.totalCap} label={views} />}
    </Column>
  );
}

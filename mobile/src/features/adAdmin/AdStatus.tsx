import type { AdminAd, AdStatus as Status } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/shared/format';
import type { Tint } from '@/shared/tokens';
import { Badge, Column, Row, Text } from '@/shared/ui';
import { hoursText, weekdayText, zoneText } from './words';

const TONES = {
  running: 'success',
  waiting: 'info',
  draft: 'neutral',
  paused: 'warning',
  stopped: 'danger',
  finished: 'neutral',
  archived: 'neutral',
} satisfies Record<string, Tint>;

/** A waiting ad starts again by itself; the others need an admin. */
const BADGES: Record<Status, keyof typeof TONES> = {
  running: 'running',
  draft: 'draft',
  paused: 'paused',
  archived: 'archived',
  notStarted: 'waiting',
  offDay: 'waiting',
  offHours: 'waiting',
  dailyCapReached: 'waiting',
  aheadOfPace: 'waiting',
  ended: 'finished',
  totalCapReached: 'finished',
  targetGone: 'stopped',
};

export function AdStatus({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation(['adAdmin', 'common']);
  const badge = BADGES[ad.status];
  const reason = t(`reasons.${ad.status}`, {
    start: ad.startsAt && formatDateTime(ad.startsAt, ad.timeZone),
    end: ad.endsAt && formatDateTime(ad.endsAt, ad.timeZone),
    days: ad.weekdays.map(weekdayText).join(', '),
    hours: hoursText(ad),
    zone: zoneText(ad.timeZone),
  });
  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        <Badge tone={TONES[badge]} label={t(`badges.${badge}`)} />
        {ad.openReports > 0 && (
          <Badge tone="danger" icon="flag" label={t('openReports', { count: ad.openReports })} />
        )}
        {ad.demo && <Badge label={t('common:demo')} />}
      </Row>
      <Text variant="small" tone="secondary">
        {reason}
      </Text>
    </Column>
  );
}

import {
  AD_OBSTACLES,
  isBooking,
  type AdminAd,
  type AdOutlook,
  type AdStatus as Status,
} from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/shared/format';
import type { Tint } from '@/shared/tokens';
import { Badge, Column, Hint, Row, Text } from '@/shared/ui';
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

const VERDICT_TONES: Record<AdOutlook['verdict'], Tint> = {
  onTrack: 'success',
  behind: 'warning',
  cannotFinish: 'danger',
  tooEarly: 'info',
};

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
  noHours: 'stopped',
  noAudience: 'stopped',
  fewListings: 'stopped',
};

const isObstacle = (status: Status): status is (typeof AD_OBSTACLES)[number] =>
  AD_OBSTACLES.some((obstacle) => obstacle === status);

/** What the booking will come to, why, and what would help. */
function Outlook({ ad, outlook }: { ad: AdminAd; outlook: AdOutlook }) {
  const { t } = useTranslation('adDelivery');
  const { verdict, expected, due, cause, extraDays } = outlook;
  const sentences = [
    expected === null ? t('noForecast') : t('expected', { expected, totalCap: ad.totalCap }),
    verdict === 'behind' && !cause && `${t('late', { due })} ${t('catchingUp')}`,
    cause && cause !== ad.status && t(`causes.${cause}`),
    extraDays && t('extraDays', { count: extraDays }),
  ];
  return <Text variant="small">{sentences.filter(Boolean).join(' ')}</Text>;
}

export function AdStatus({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation(['adAdmin', 'adDelivery', 'common']);
  const status = ad.status === 'running' && ad.marketTooShort ? 'fewListings' : ad.status;
  const badge = BADGES[status];
  const reason = isObstacle(status)
    ? t(`adDelivery:causes.${status}`)
    : t(`reasons.${status}`, {
        start: ad.startsAt && formatDateTime(ad.startsAt, ad.timeZone),
        end: ad.endsAt && formatDateTime(ad.endsAt, ad.timeZone),
        days: ad.weekdays.map(weekdayText).join(', '),
        hours: hoursText(ad),
        zone: zoneText(ad.timeZone),
      });
  const short = status === 'ended' && ad.totalCap !== null ? ad.totalCap - ad.totalViews : 0;
  return (
    <Column gap="xs">
      <Row gap="xs" wrap>
        {ad.outlook ? (
          <Badge
            tone={VERDICT_TONES[ad.outlook.verdict]}
            label={t(`adDelivery:verdicts.${ad.outlook.verdict}`)}
          />
        ) : (
          <Badge tone={TONES[badge]} label={t(`badges.${badge}`)} />
        )}
        {!isBooking(ad) && <Badge label={t('adDelivery:filler')} />}
        {ad.openReports > 0 && (
          <Badge tone="danger" icon="flag" label={t('openReports', { count: ad.openReports })} />
        )}
        {ad.demo && <Badge label={t('common:demo')} />}
      </Row>
      <Hint>{short > 0 ? `${reason} ${t('adDelivery:endedShort', { count: short })}` : reason}</Hint>
      {ad.outlook && <Outlook ad={ad} outlook={ad.outlook} />}
    </Column>
  );
}

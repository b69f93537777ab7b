import { EVERY_WEEKDAY, isBooking, memberDailyLimit, type AdminAd } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatDistance, formatNumber, formatPrice } from '@/shared/format';
import { Card, KeyValueRow, Section } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import { hoursText, interestChoices, weekdayText, zoneText } from '../words';

/** Only what narrows the ad is listed. */
export function AdSettings({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation(['adAdmin', 'market']);
  const unit = usePreferences((preferences) => preferences.unit);
  const moment = (at: string | null) => at && formatDateTime(at, ad.timeZone);
  const number = (value: number | null) => value !== null && formatNumber(value);

  const lines = [
    ['link', ad.target ? `${t(`targets.${ad.target.kind}`)}: ${ad.target.title}` : ad.link],
    ['price', ad.price !== null && ad.currency && formatPrice(ad.price, ad.currency)],
    ['timeZone', zoneText(ad.timeZone)],
    ['startsAt', moment(ad.startsAt)],
    ['endsAt', moment(ad.endsAt)],
    ['weekdays', ad.weekdays.length < EVERY_WEEKDAY.length && ad.weekdays.map(weekdayText).join(', ')],
    ['hours', hoursText(ad)],
    ['weight', !isBooking(ad) && number(ad.weight)],
    ['totalCap', number(ad.totalCap)],
    ['dailyCap', number(ad.dailyCap)],
    ['memberDailyCap', memberDailyLimit(ad) < Infinity && number(memberDailyLimit(ad))],
    ['paced', ad.paced && t('settings.on')],
    [
      'cityId',
      ad.radiusKm && t('settings.near', { distance: formatDistance(ad.radiusKm, unit), city: ad.cityName }),
    ],
    [
      'interests',
      interestChoices()
        .filter(({ value }) => ad.interests.includes(value))
        .map(({ label }) => label)
        .join(', '),
    ],
    ['categories', ad.categories.map((category) => t(`market:categories.${category}`)).join(', ')],
    ['listingTypes', ad.listingTypes.map((type) => t(`market:types.${type}`)).join(', ')],
  ] as const;

  return (
    <Section title={t('settings.title')}>
      <Card>
        {lines.map(([field, value]) => (
          <KeyValueRow key={field} label={t(`fields.${field}`)} value={value} />
        ))}
      </Card>
    </Section>
  );
}

import { type AdReason, isolate, type ServedAd, STARTER_INTERESTS } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDistance, shownTown } from '@/shared/format';
import { currentLanguage, i18n } from '@/shared/translations';
import { Button, Hint, IconDisc, type IconName, Row, Sheet, Text, TitleAndHint } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';

const t = i18n.getFixedT(null, 'ads');

function explain(reason: AdReason, unit: 'km' | 'mi'): [IconName, string] {
  switch (reason.kind) {
    case 'category': {
      const category = i18n.t(`categories.${reason.category}`, { ns: 'market' });
      return ['grid-outline', t('why.category', { category })];
    }
    case 'listingType':
      return ['pricetag-outline', t(`why.${reason.listingType}`)];
    case 'place': {
      const place = { distance: formatDistance(reason.km, unit), city: isolate(shownTown(reason)) };
      return ['location-outline', t('why.place', place)];
    }
    case 'interests': {
      const shared = STARTER_INTERESTS.filter(({ key }) => reason.interests.includes(key));
      const interests = shared.map((interest) => interest[currentLanguage()]).join(', ');
      return ['heart-outline', t('why.interests', { interests })];
    }
  }
}

export function WhySheet({ ad, onClose }: { ad: ServedAd; onClose: () => void }) {
  const { t } = useTranslation('ads');
  const unit = usePreferences((preferences) => preferences.unit);
  const reasons = ad.reasons.map((reason) => explain(reason, unit));
  if (reasons.length === 0) reasons.push(['people-outline', t('why.everyone')]);

  function openPreferences() {
    onClose();
    router.push('/preferences');
  }

  return (
    <Sheet
      title={t('why.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('why.preferences')} onPress={openPreferences} />}
    >
      <Text>{t('why.intro', { advertiser: isolate(ad.advertiser) })}</Text>
      {reasons.map(([icon, words]) => (
        <Row key={icon} gap="md">
          <IconDisc icon={icon} tone="info" />
          <TitleAndHint title={words} />
        </Row>
      ))}
      <Hint>{t('why.privacy')}</Hint>
    </Sheet>
  );
}

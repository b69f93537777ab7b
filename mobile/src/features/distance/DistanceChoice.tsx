import { DISTANCE_CHOICES_KM, isolate } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { requestLocation, useDeviceLocation } from '@/services/location';
import { usePreferences } from '@/store/preferences';
import { useMe } from '@/store/session';
import { formatDistance, shownTown } from '@/shared/format';
import { ChoiceChips, Column, Notice } from '@/shared/ui';
import { LocateButton } from './LocateButton';

interface DistanceChoiceProps {
  /** In kilometres, whatever unit is shown. Null for any distance. */
  value: number | null;
  onChange: (km: number | null) => void;
}

/** The distance filter. It says what it measures from, or why it is off. */
export function DistanceChoice({ value, onChange }: DistanceChoiceProps) {
  const { t } = useTranslation('common', { keyPrefix: 'distance' });
  const unit = usePreferences((preferences) => preferences.unit);
  const { near, failure } = useDeviceLocation();
  const me = useMe();
  const [geo, city] = [me.geo, shownTown(me)];
  const locate = <LocateButton onPress={() => void requestLocation()} />;
  const trouble = failure && failure !== 'unasked' ? t(`trouble.${failure}`) : undefined;

  if (!near && !geo) {
    const reasons = [trouble, city && t('unknownCity', { city: isolate(city) }), t('noPlace')];
    return (
      <Column gap="xs">
        <Notice icon="location-outline" message={reasons.filter(Boolean).join(' ')} />
        {locate}
      </Column>
    );
  }

  const fromProfile = city ? t('fromCity', { city: isolate(city) }) : t('fromProfile');
  return (
    <Column gap="xs">
      <ChoiceChips
        label={t('label')}
        hint={near ? t('fromDevice') : [trouble, fromProfile].filter(Boolean).join(' ')}
        options={[
          { value: null, label: t('any') },
          ...DISTANCE_CHOICES_KM.map((km) => ({ value: km, label: formatDistance(km, unit) })),
        ]}
        value={value}
        onChange={onChange}
      />
      {!near && locate}
    </Column>
  );
}

import { CATEGORIES, LISTING_TYPES, type City } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityPicker } from '@/features/profile';
import { useApiQuery } from '@/services/api';
import { formatDistance } from '@/shared/format';
import { ChoiceChips, Divider, Notice, usePicked } from '@/shared/ui';
import { usePreferences } from '@/store/preferences';
import { interestChoices } from '../words';
import type { AdForm } from './adForm';
import { Fold, MultipleChoice } from './controls';

const USUAL_RADIUS_KM = 25;
const RADII_KM = [5, 10, USUAL_RADIUS_KM, 50, 100, 250];

function PlaceFields({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const unit = usePreferences((preferences) => preferences.unit);
  const name = usePicked(form, 'cityName');
  const cityId = usePicked(form, 'cityId');
  const radius = usePicked(form, 'radiusKm');

  // Any text sets a distance, so that a city typed but not picked is refused, not silently dropped.
  function setCity(text: string, picked?: City) {
    name.onChange(text);
    radius.onChange(text.trim() ? (radius.value ?? USUAL_RADIUS_KM) : null);
    cityId.onChange(picked?.id ?? null);
  }

  return (
    <>
      <CityPicker
        label={t('fields.cityId')}
        hint={t('hints.cityId')}
        value={name.value}
        settled={cityId.value !== null}
        error={cityId.error}
        onChangeText={setCity}
        onPick={(city) => setCity(city.name, city)}
      />
      {cityId.value !== null && (
        <ChoiceChips
          label={t('fields.radiusKm')}
          options={[...new Set([...RADII_KM, radius.value ?? USUAL_RADIUS_KM])].map((value) => ({
            value,
            label: formatDistance(value, unit),
          }))}
          {...radius}
        />
      )}
    </>
  );
}

function Estimate({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin', { keyPrefix: 'estimate' });
  const [interests, cityId, radiusKm] = useWatch({
    control: form.control,
    name: ['interests', 'cityId', 'radiusKm'],
  });
  const place = cityId && radiusKm ? { cityId, radiusKm } : {};
  const { data, isError, refetch } = useApiQuery(
    'estimateAdAudience',
    { query: { interests: interests.join(), ...place } },
    { quiet: true, keepPrevious: true },
  );
  if (isError)
    return (
      <Notice
        tone="warning"
        message={t('failed')}
        action={{ label: t('retry'), onPress: () => void refetch() }}
      />
    );
  return (
    <Notice
      icon="people"
      tone={data?.members === 0 ? 'warning' : 'info'}
      title={
        data
          ? t(data.exact ? 'exact' : 'about', { members: data.members, count: data.allMembers })
          : t('counting')
      }
      message={t(interests.length > 0 || cityId ? 'narrowed' : 'everyone')}
    />
  );
}

export function AudienceFields({ form, forecast }: { form: AdForm; forecast: ReactNode }) {
  const { t } = useTranslation(['adAdmin', 'market']);
  return (
    <Fold form={form} name="audience">
      <PlaceFields form={form} />
      <MultipleChoice form={form} name="interests" hint={t('hints.interests')} options={interestChoices()} />
      <Estimate form={form} />
      <Divider />
      <MultipleChoice
        form={form}
        name="categories"
        hint={t('hints.categories')}
        options={CATEGORIES.map((value) => ({ value, label: t(`market:categories.${value}`) }))}
      />
      <MultipleChoice
        form={form}
        name="listingTypes"
        hint={t('hints.listingTypes')}
        options={LISTING_TYPES.map((value) => ({ value, label: t(`market:types.${value}`) }))}
      />
      {forecast}
    </Fold>
  );
}

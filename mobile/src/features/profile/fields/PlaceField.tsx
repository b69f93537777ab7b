import { PROFILE_LIMITS, type City } from '@marketplace/contract';
import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LocateButton } from '@/features/distance';
import { call } from '@/services/api';
import { requestLocation, type LocationFailure } from '@/services/location';
import { announce, Column, errorMessage, Notice, promptSettings } from '@/shared/ui';
import { placeOf, type Place, type ProfileForm } from '../profileForm';
import { CityPicker, regionOf } from './CityPicker';

type Locating =
  | { step: 'waiting' }
  | { step: 'found'; before: Place }
  | { step: 'failed'; message: string; failure?: LocationFailure };

export function PlaceField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('profile');
  const { field, fieldState, formState } = useController({ control: form.control, name: 'city' });
  const { ref, value, onBlur } = field;
  const [cityId, geo] = useWatch({ control: form.control, name: ['cityId', 'geo'] });
  const [region, setRegion] = useState<string>();
  const [locating, setLocating] = useState<Locating>();
  // Counts changes of place, so that a late fix never overwrites what was typed while waiting for it.
  const changes = useRef(0);

  function setPlace(place: Place, city?: City) {
    changes.current += 1;
    setLocating(undefined);
    setRegion(city && regionOf(city));
    form.clearErrors(['cityId', 'geo']);
    // Every value that is set writes the draft, and typing leaves these two alone.
    if (place.cityId !== form.getValues('cityId')) form.setValue('cityId', place.cityId);
    if (place.geo !== form.getValues('geo')) form.setValue('geo', place.geo);
    form.setValue('city', place.city, { shouldValidate: fieldState.isTouched || fieldState.invalid });
  }

  async function locate() {
    const started = changes.current;
    const overtaken = () => changes.current !== started;
    setLocating({ step: 'waiting' });
    try {
      const { position, failure } = await requestLocation();
      if (overtaken()) return;
      if (failure)
        return setLocating(
          failure === 'unasked' ? undefined : { step: 'failed', failure, message: t(`location.${failure}`) },
        );

      const city = await call('findNearestCity', {}, { near: position, quiet: true });
      if (overtaken()) return;
      const before = placeOf(form.getValues());
      setPlace({ city: city.name, cityId: city.id, geo: position }, city);
      setLocating({ step: 'found', before });
      announce(`${city.name}. ${t('location.used')}`);
    } catch (error) {
      if (!overtaken()) setLocating({ step: 'failed', message: errorMessage(error) });
    }
  }

  const takeBack =
    locating?.step === 'found'
      ? { label: t('location.undo'), onPress: () => setPlace(locating.before) }
      : { label: t('location.forget'), onPress: () => setPlace({ city: value, cityId, geo: null }) };

  return (
    <Column gap="xs">
      <CityPicker
        ref={ref}
        value={value}
        max={PROFILE_LIMITS.city.max}
        settled={cityId !== null}
        hint={region}
        unknownHint={t('city.unknown')}
        error={fieldState.error?.message ?? formState.errors.cityId?.message}
        onBlur={onBlur}
        onChangeText={(city) => setPlace({ city, cityId: null, geo: null })}
        onPick={(city) => setPlace({ city: city.name, cityId: city.id, geo: null }, city)}
      />
      {locating?.step === 'failed' && (
        <Notice
          tone="warning"
          message={locating.message}
          action={
            locating.failure === 'denied'
              ? { label: t('location.howToAllow'), onPress: () => void promptSettings('location') }
              : undefined
          }
        />
      )}
      {geo ? (
        <Notice icon="navigate" message={t('location.used')} action={takeBack} />
      ) : (
        <LocateButton busy={locating?.step === 'waiting'} onPress={() => void locate()} />
      )}
    </Column>
  );
}

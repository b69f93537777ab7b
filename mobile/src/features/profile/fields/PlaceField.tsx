import { PROFILE_LIMITS, type City, type Geo } from '@marketplace/contract';
import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LocateButton } from '@/features/distance';
import { call, useApiQuery } from '@/services/api';
import { requestLocation, type LocationFailure } from '@/services/location';
import { shownTown } from '@/shared/format';
import { announce, Chip, ChipWrap, Column, errorMessage, Hint, Notice, promptSettings } from '@/shared/ui';
import { placeOf, type Place, type ProfileForm } from '../profileForm';
import { regionOf } from './CityList';
import { CityPicker } from './CityPicker';

type Locating =
  | { step: 'waiting' }
  | { step: 'located'; before: Place; position: Geo; around: City[] }
  | { step: 'failed'; message: string; failure?: LocationFailure };

export function PlaceField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('profile');
  const { field, fieldState, formState } = useController({ control: form.control, name: 'city' });
  const { ref, value, onBlur } = field;
  const [cityId, geo] = useWatch({ control: form.control, name: ['cityId', 'geo'] });
  const [picked, setPicked] = useState<City>();
  const stored = useApiQuery(
    'getCity',
    { params: { cityId: cityId ?? 0 } },
    { enabled: cityId !== null && cityId !== picked?.id, quiet: true },
  );
  const town = [picked, stored.data].find((city) => city?.id === cityId);
  const [locating, setLocating] = useState<Locating>();
  // Counts changes of place, so that a late fix never overwrites what was typed while waiting for it.
  const changes = useRef(0);

  function setPlace(place: Place, city?: City) {
    changes.current += 1;
    setLocating(undefined);
    setPicked(city);
    form.clearErrors(['cityId', 'geo']);
    // Every value that is set writes the draft, and typing leaves these two alone.
    if (place.cityId !== form.getValues('cityId')) form.setValue('cityId', place.cityId);
    if (place.geo !== form.getValues('geo')) form.setValue('geo', place.geo);
    form.setValue('city', place.city, { shouldValidate: fieldState.isTouched || fieldState.invalid });
  }

  function standIn(city: City, located: Extract<Locating, { step: 'located' }>) {
    setPlace({ city: city.name, cityId: city.id, geo: located.position }, city);
    setLocating(located);
    announce(`${city.name}. ${t('location.used')}`);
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
      standIn(city, {
        step: 'located',
        before: placeOf(form.getValues()),
        position,
        around: [city, ...city.neighbours],
      });
    } catch (error) {
      if (!overtaken()) setLocating({ step: 'failed', message: errorMessage(error) });
    }
  }

  const takeBack =
    locating?.step === 'located'
      ? { label: t('location.undo'), onPress: () => setPlace(locating.before) }
      : { label: t('location.forget'), onPress: () => setPlace({ city: value, cityId, geo: null }) };

  return (
    <Column gap="xs">
      <CityPicker
        ref={ref}
        value={shownTown({ city: value, cityId })}
        max={PROFILE_LIMITS.city.max}
        settled={cityId !== null}
        hint={town && regionOf(town)}
        unknownHint={t('city.unknown')}
        error={fieldState.error?.message ?? formState.errors.cityId?.message}
        onBlur={onBlur}
        onChangeText={(city) => setPlace({ city, cityId: null, geo: null })}
        onPick={(city) => setPlace({ city: city.name, cityId: city.id, geo: null }, city)}
      />
      {locating?.step === 'located' && locating.around.length > 1 && (
        <>
          <Hint>{t('location.neighbours')}</Hint>
          <ChipWrap label={t('location.neighbours')}>
            {locating.around
              .filter(({ id }) => id !== cityId)
              .map((city) => (
                <Chip key={city.id} role="button" label={city.name} onPress={() => standIn(city, locating)} />
              ))}
          </ChipWrap>
        </>
      )}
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

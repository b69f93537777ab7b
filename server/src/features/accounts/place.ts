import { fold, type City, type ProfileUpdate } from '@marketplace/contract';
import { invalidField } from '../../platform';
import { cityNamed, findCity } from './cities/gazetteer';
import { deviceGeoOf } from './members';
import type { User } from './tables';

type Place = Pick<User, 'city' | 'cityId' | 'lat' | 'lng'>;
type PlaceUpdate = Pick<ProfileUpdate, 'city' | 'cityId' | 'geo'>;

const unknownCity = { en: 'Choose the city again', es: 'Vuelve a elegir la ciudad' };

function knownCity(saved: Place, { city, cityId }: PlaceUpdate): City | undefined {
  if (cityId) {
    const chosen = findCity(cityId);
    if (!chosen) throw invalidField('cityId', unknownCity);
    return chosen;
  }
  // Saving the same name again must not move a member to a larger city of that name.
  const unchanged = city === undefined ? cityId === undefined : fold(city) === fold(saved.city);
  if (unchanged && saved.cityId) return findCity(saved.cityId);
  return city ? cityNamed(city) : undefined;
}

/** A chosen city wins over a typed name, and the device's position over the city's. */
export function resolvePlace(saved: Place, update: PlaceUpdate): Place {
  const known = knownCity(saved, update);
  const geo = (update.geo === undefined ? deviceGeoOf(saved) : update.geo) ?? known;
  return {
    city: known?.name ?? update.city ?? saved.city,
    cityId: known?.id ?? null,
    lat: geo?.lat ?? null,
    lng: geo?.lng ?? null,
  };
}

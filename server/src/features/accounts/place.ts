import { cellCentre, fold, type City, type Geo, type ProfileUpdate } from '@marketplace/contract';
import { invalidField } from '../../platform';
import { findCity } from './cities/gazetteer';
import { nearestCentre } from './cities/nearest';
import { cityNamed } from './cities/search';
import { deviceGeoOf } from './members';
import type { User } from './tables';

type Place = Pick<User, 'city' | 'cityId' | 'lat' | 'lng' | 'deviceLat' | 'deviceLng'>;
type PlaceUpdate = Pick<ProfileUpdate, 'city' | 'cityId' | 'geo'>;

const unknownCity = { en: 'Choose the city again', es: 'Vuelve a elegir la ciudad' };

function knownCity(saved: Place, { city, cityId }: PlaceUpdate, homeId?: number): City | undefined {
  if (cityId) {
    const chosen = findCity(cityId);
    if (!chosen) throw invalidField('cityId', unknownCity);
    return chosen;
  }
  // Saving the same name again must not move a member to a larger city of that name.
  const unchanged = city === undefined ? cityId === undefined : fold(city) === fold(saved.city);
  if (unchanged && saved.cityId) return findCity(saved.cityId);
  return city ? cityNamed(city, homeId) : undefined;
}

/**
 * Distances from three places reveal the point that they are measured to. So that point is the centre of the
 * device's cell, and for a member hidden from Discover the centre of their town.
 */
export function placeFor(town: Geo | undefined, device: Geo | null, discoverable: boolean) {
  const shown = device && discoverable ? cellCentre(device) : (town ?? (device && nearestCentre(device)));
  return {
    lat: shown?.lat ?? null,
    lng: shown?.lng ?? null,
    deviceLat: device?.lat ?? null,
    deviceLng: device?.lng ?? null,
  };
}

/** A chosen city wins over a typed name. A position saved in one town does not follow the member to the next. */
export function resolvePlace(
  saved: Place,
  update: PlaceUpdate,
  discoverable: boolean,
  homeId?: number,
): Place {
  const known = knownCity(saved, update, homeId);
  const [city, cityId] = [known?.name ?? update.city ?? saved.city, known?.id ?? null];
  const sameTown = cityId === saved.cityId && (cityId !== null || fold(city) === fold(saved.city));
  const device = update.geo === undefined && sameTown ? deviceGeoOf(saved) : (update.geo ?? null);
  return { city, cityId, ...placeFor(known, device, discoverable) };
}

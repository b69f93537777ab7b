import { EARTH_RADIUS_KM, type Geo } from '@marketplace/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const DEGREE = Math.PI / 180;
/** Keeps a place that lies exactly on the edge inside the box, despite rounding. */
const SLACK_DEGREES = 1e-6;

/** A circle on the globe, with a box around it that an index on latitude and longitude can serve. */
export function areaAround({ lat, lng }: Geo, km: number) {
  const radius = Math.min(km / EARTH_RADIUS_KM, Math.PI);
  const height = radius / DEGREE + SLACK_DEGREES;
  const holdsPole = Math.abs(lat) + height >= 90;
  const width = holdsPole
    ? Infinity
    : Math.asin(Math.sin(radius) / Math.cos(lat * DEGREE)) / DEGREE + SLACK_DEGREES;
  // Over a pole or the date line, the box goes all the way round.
  const wraps = Math.abs(lng) + width >= 180;
  return {
    centreLat: lat,
    centreLng: lng,
    maxHaversine: Math.sin(radius / 2) ** 2,
    south: lat - height,
    north: lat + height,
    west: wraps ? -180 : lng - width,
    east: wraps ? 180 : lng + width,
  };
}

type Area = Record<keyof ReturnType<typeof areaAround>, number | SQLWrapper>;

/** For a prepared query: build it with these, and spread `areaAround(…)` into the values that it runs with. */
export const areaPlaceholders: Area = {
  centreLat: sql.placeholder('centreLat'),
  centreLng: sql.placeholder('centreLng'),
  maxHaversine: sql.placeholder('maxHaversine'),
  south: sql.placeholder('south'),
  north: sql.placeholder('north'),
  west: sql.placeholder('west'),
  east: sql.placeholder('east'),
};

/** True for rows whose place lies in the area, by the haversine formula. A row with no place is outside. */
export const withinKm = ({ lat, lng }: Record<'lat' | 'lng', SQLWrapper>, area: Area): SQL =>
  sql`(${lat} between ${area.south} and ${area.north} and ${lng} between ${area.west} and ${area.east}
    and sind((${lat} - ${area.centreLat}) / 2) ^ 2
      + cosd(${area.centreLat}) * cosd(${lat}) * sind((${lng} - ${area.centreLng}) / 2) ^ 2 <= ${area.maxHaversine})`;

import { z } from 'zod';

export interface Geo {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_MILE = 1.609344;
export const DISTANCE_CHOICES_KM = [5, 25, 100] as const;

const CELL_HUNDREDTHS = 2;

const toHundredths = (degrees: number) => Math.round(degrees * 100) / 100;
const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Two decimals are about 1 km: enough for a distance filter, too coarse to find a home. */
export const roundGeo = ({ lat, lng }: Geo): Geo => ({ lat: toHundredths(lat), lng: toHundredths(lng) });

/**
 * The centre of the cell of about 2 km that holds a rounded position. Cells are whole hundredths of a degree,
 * and take more of them towards the poles, where meridians close in.
 */
export function cellCentre({ lat, lng }: Geo): Geo {
  const middle = (degrees: number, hundredths: number, limit: number) => {
    const first = Math.floor(Math.round(degrees * 100) / hundredths) * hundredths;
    return Math.max(-limit, Math.min(limit, (first + (hundredths - 1) / 2) / 100));
  };
  const centreLat = middle(lat, CELL_HUNDREDTHS, 90);
  const width = Math.min(Math.round(CELL_HUNDREDTHS / Math.cos(toRadians(centreLat))), 36_000);
  return { lat: centreLat, lng: middle(lng, width, 180) };
}

export const geoInput = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .transform(roundGeo);

export function haversineKm(from: Geo, to: Geo): number {
  const halfChord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** What another member may see of a distance: whole kilometres, never less than one. */
export const shownDistanceKm = (from: Geo | null, to: Geo | null) =>
  from && to ? Math.max(1, Math.round(haversineKm(from, to))) : null;

export const radiusKm = z.coerce.number<number>().min(1).max(20_000);

/** The device's position travels in a header, since URLs end up in logs. */
export const NEAR_HEADER = 'x-near';

export function formatNear(position: Geo): string {
  const { lat, lng } = roundGeo(position);
  return `${lat},${lng}`;
}

export const nearHeader = z
  .string()
  .regex(/^\s*-?[\d.]+\s*,\s*-?[\d.]+\s*$/)
  .transform((text) => {
    const [lat = NaN, lng = NaN] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(geoInput);

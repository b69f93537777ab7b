import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE, MEGABYTE } from '@marketplace/contract';
import { reason, Refusal } from '../refusal';

const MEGABYTES = MAX_PHOTO_BYTES / MEGABYTE;
const MEGAPIXELS = MAX_PHOTO_PIXELS / 1_000_000;

const reasons = {
  missing: reason(400, 'photo_missing', { en: 'Choose a photo', es: 'Elige una foto' }),
  damaged: reason(400, 'photo_damaged', {
    en: 'This photo is damaged or incomplete. Choose another',
    es: 'Esta foto está dañada o incompleta. Elige otra',
  }),
  tooHeavy: reason(413, 'photo_too_large', {
    en: `This photo is over ${MEGABYTES} MB. Choose a smaller one`,
    es: `Esta foto supera los ${MEGABYTES} MB. Elige una más pequeña`,
  }),
  tooManyPixels: reason(413, 'photo_too_large', {
    en: `This photo is over ${MEGAPIXELS} megapixels. Choose a smaller one`,
    es: `Esta foto supera los ${MEGAPIXELS} megapíxeles. Elige una más pequeña`,
  }),
  tooLong: reason(413, 'photo_too_large', {
    en: `This photo is over ${MAX_PHOTO_SIDE} pixels long. Choose a smaller one`,
    es: `Esta foto supera los ${MAX_PHOTO_SIDE} píxeles de largo. Elige una más pequeña`,
  }),
  tooLargeForFormat: reason(413, 'photo_too_large', {
    en: 'This photo has too many pixels for its format. Save it as a standard JPEG, or at 10 megapixels or less',
    es: 'Esta foto tiene demasiados píxeles para su formato. Guárdala como JPEG estándar o con 10 megapíxeles como máximo',
  }),
  otherFormat: reason(415, 'photo_format', {
    en: 'Use a JPEG, PNG, WebP, GIF, AVIF or HEIC photo',
    es: 'Usa una foto JPEG, PNG, WebP, GIF, AVIF o HEIC',
  }),
};

export const refusePhoto = (cause: keyof typeof reasons) => new Refusal(reasons[cause], 'file');

export const storageFull = (megabytes: number) =>
  new Refusal(
    reason(429, 'quota_reached', {
      en: `Your photos have reached the limit of ${megabytes} MB. Delete listings that you no longer need, and it lifts within 2 days`,
      es: `Tus fotos han alcanzado el límite de ${megabytes} MB. Elimina publicaciones que ya no necesites y habrá sitio en 2 días como máximo`,
    }),
  );

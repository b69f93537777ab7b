import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@marketplace/contract';
import { reason, Refusal } from '../refusal';

const MEGABYTES = MAX_PHOTO_BYTES / 1024 / 1024;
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
  otherFormat: reason(415, 'photo_format', {
    en: 'Use a JPEG, PNG, WebP, AVIF or HEIC photo',
    es: 'Usa una foto JPEG, PNG, WebP, AVIF o HEIC',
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

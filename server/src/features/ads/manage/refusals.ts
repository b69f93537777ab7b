import { AD_PAST_STATEMENTS } from '@marketplace/contract';
import { reason } from '../../../platform';

export const staleAd = reason(409, 'stale_ad', {
  en: 'Another admin saved this ad while you were editing it',
  es: 'Otro administrador guardó este anuncio mientras lo editabas',
});

export const archivedAd = reason(409, 'ad_archived', {
  en: 'This ad is archived. Duplicate it to run it again',
  es: 'Este anuncio está archivado. Duplícalo para volver a mostrarlo',
});

export const wrongState = reason(409, 'ad_state', {
  en: "A draft can't be paused, and a published ad can't become a draft",
  es: 'Un borrador no se puede pausar y un anuncio publicado no puede volver a ser un borrador',
});

export const endedAd = reason(409, 'ad_ended', {
  en: "This ad's end has passed. Give it a later end first",
  es: 'El final de este anuncio ya pasó. Ponle antes un final posterior',
});

export const pastStatements = reason(409, AD_PAST_STATEMENTS, {
  en: "This changes what an earlier month's statement charged. To leave that as it is, keep the price per view or duplicate the ad",
  es: 'Esto cambia lo cobrado en un mes anterior. Para dejarlo como está, mantén el precio por vista o duplica el anuncio',
});

export const fieldFaults = {
  endPassed: {
    en: 'This has passed. Choose a later end',
    es: 'Esta fecha ya pasó. Elige un final posterior',
  },
  unknownPhoto: { en: 'Upload this picture again', es: 'Vuelve a subir esta imagen' },
  unknownCity: { en: 'Choose a city from the list', es: 'Elige una ciudad de la lista' },
  targetGone: {
    en: "Members can't see what this link leads to",
    es: 'Los miembros no pueden ver el destino de este enlace',
  },
  advertiserFixed: {
    en: 'This ad has views. Duplicate it to run it for another advertiser',
    es: 'Este anuncio ya tiene vistas. Duplícalo para usarlo con otro anunciante',
  },
  timeZoneFixed: {
    en: 'Its views are counted in days of the present time zone. Duplicate the ad to use another',
    es: 'Sus vistas se cuentan en días de la zona horaria actual. Duplica el anuncio para usar otra',
  },
  rangeTooLong: { en: 'Choose at most ten years', es: 'Elige diez años como máximo' },
};

import type { ads as english } from '../en/ads';

export const ads: typeof english = {
  label: 'Anuncio',
  from: 'Anuncio de {{advertiser}}',
  spoken: 'Anuncio de {{advertiser}}. {{text}}. {{altText}}',
  options: 'Opciones de este anuncio',
  hide: 'Ocultar este anuncio',
  advertise: 'Anúnciate aquí',
  undo: 'Deshacer',
  linkFailed: 'No se pudo abrir el enlace.',
  notice: {
    hidden: { title: 'Anuncio oculto', hint: 'No volverás a verlo.' },
    reported: { title: 'Gracias por avisar', hint: 'Un administrador lo revisará. No volverás a verlo.' },
    gone: { title: 'Este anuncio ya no está disponible', hint: 'Hay más publicaciones abajo.' },
  },
  why: {
    title: 'Por qué ves este anuncio',
    intro: '{{advertiser}} se anuncia en este mercado. Ves este anuncio porque:',
    everyone: 'Se muestra a todos en el Mercado. No se usaron tus intereses ni tu ubicación.',
    category: 'Estás viendo {{category}}.',
    product: 'Estás viendo productos.',
    service: 'Estás viendo servicios.',
    place: 'Estás a {{distance}} o menos de {{city}}.',
    interests: 'Entre tus intereses: {{interests}}.',
    privacy: 'Los anunciantes solo reciben totales, nunca quién vio o tocó un anuncio.',
    preferences: 'Cambiar preferencias de anuncios',
  },
  report: {
    action: 'Denunciar este anuncio',
    title: '¿Qué pasa con este anuncio?',
    misleading: 'Es engañoso',
    offensive: 'Es ofensivo',
    scam: 'Parece una estafa',
    broken: 'El enlace no funciona',
    other: 'Otro motivo',
  },
};

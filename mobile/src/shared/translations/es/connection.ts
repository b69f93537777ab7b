import type { connection as english } from '../en/connection';

export const connection: typeof english = {
  unreachable: 'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  unconfirmed: 'No pudimos saber si se completó. Compruébalo antes de volver a intentarlo.',
  not_done: 'No se completó, así que nada cambió. Inténtalo de nuevo.',
  already_done: 'Se completó.',
  working: 'En curso',
  inquiring: 'Sin conexión. Te diremos si tu último cambio se completó.',
  reconnecting: 'Reconectando…',
  readOnly: 'Sin conexión. Puedes ver lo último que se cargó; no se pierde lo que escribiste.',
  title: 'Recuperación de la conexión',
  spoken: 'Se perdió la conexión. Intentando recuperarla.',
  notFound: {
    title: 'Esta página no existe',
    hint: 'Puede que el enlace sea antiguo o esté mal escrito.',
    home: 'Ir a Descubrir',
  },
  crashed: {
    title: 'Algo salió mal',
    hint: 'La app tuvo un fallo. Tus borradores están guardados.',
  },
};

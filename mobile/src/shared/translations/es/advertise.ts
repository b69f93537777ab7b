import type { advertise as english } from '../en/advertise';

export const advertise: typeof english = {
  title: 'Anúnciate aquí',
  yours: 'Tu anuncio',
  propose: 'Proponer un anuncio',
  intro: {
    title: 'Hazte ver en el Mercado',
    hint: 'Tu anuncio aparece entre las publicaciones y abre tu perfil o una de tus publicaciones.',
    make: { title: 'Crea un anuncio', hint: 'Bastan una foto o un logotipo y una línea de texto.' },
    agree: {
      title: 'Un administrador responde',
      hint: 'Fija las fechas, las vistas y el precio, si lo hay.',
    },
    follow: { title: 'Mira cómo le va', hint: 'Sus vistas y sus clics aparecen aquí, día a día.' },
  },
  fields: {
    advertiser: 'Nombre en el anuncio',
    text: 'Texto',
    button: 'Texto del botón (opcional)',
    target: 'El anuncio abre',
    note: 'Nota para los administradores (opcional)',
  },
  noteHint: '¿Cuándo debería mostrarse y cuántas vistas quieres?',
  noPicture: 'Elige una foto o un logotipo',
  myProfile: 'Mi perfil',
  change: 'Cambiar',
  noListings: 'Cuando tengas una publicación en el Mercado, podrás elegirla aquí.',
  noCharge: 'Enviar una solicitud no cuesta nada. Solo la ven los administradores hasta que la aprueben.',
  full: 'Ya tienes {{most}} anuncios esperando respuesta. Retira uno para enviar otro.',
  seeMine: 'Ver mis anuncios',
  send: 'Enviar solicitud',
  sent: 'Solicitud enviada',
  reason: 'El motivo del administrador:',
  standing: {
    waiting: {
      label: 'Esperando respuesta',
      hint: 'Un administrador lo revisará. Su respuesta aparecerá aquí.',
    },
    declined: { label: 'Rechazado', hint: 'Puedes proponer otro anuncio.' },
    approved: { label: 'Aprobado', hint: 'Se muestra en el Mercado en sus fechas y horas.' },
    running: { label: 'En curso', hint: 'Se está mostrando en el Mercado.' },
    paused: { label: 'En pausa', hint: 'Un administrador lo ha pausado.' },
    targetGone: { label: 'Detenido', hint: 'Los miembros no pueden abrir su destino.' },
    finished: { label: 'Terminado', hint: 'Ya no se muestra en el Mercado.' },
  },
  terms: { opens: 'Abre', sent: 'Enviado', starts: 'Empieza', ends: 'Termina', price: 'Precio' },
  counting:
    'Una vista cuenta cuando la mitad del anuncio permanece un segundo en pantalla o cuando alguien lo toca. El alcance cuenta a cada miembro una sola vez.',
  withdraw: {
    action: 'Retirar la solicitud',
    title: '¿Retirar esta solicitud?',
    message: 'El anuncio se elimina y los administradores dejan de verlo.',
    confirm: 'Retirar',
    done: 'Solicitud retirada',
  },
};

import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {
  title: 'Eliminar mis datos',
  now: {
    title: 'Al instante',
    text: 'Se ocultan tu perfil, tus publicaciones y tu puesto, y se cancelan las solicitudes de pago pendientes.',
  },
  later: {
    title: 'En un plazo de {{days}} días',
    text: 'Se borran tu nombre, tu vínculo con Google, tu ubicación, tus fotos y todo lo que escribiste. Hasta entonces puedes restaurar la cuenta.',
  },
  kept: {
    title: 'Lo que queda',
    text: 'Quienes comerciaron contigo conservan los importes y las fechas, a nombre de «Miembro eliminado».',
  },
  request: 'Eliminar mis datos',
  confirm: {
    title: '¿Eliminar tus datos?',
    message: 'Tu cuenta se oculta ahora y se borra en un plazo de {{days}} días.',
    yes: 'Pedir la eliminación',
  },
  seeTransactions: 'Mis transacciones',
  restore: {
    title: 'Eliminación solicitada',
    heading: 'Tu cuenta está oculta',
    text: 'Se borrará el {{date}}. Hasta entonces puedes restaurarla, con tu perfil, tus publicaciones y tus puntos.',
    action: 'Restaurar mi cuenta',
    signOut: 'Cerrar sesión',
  },
};

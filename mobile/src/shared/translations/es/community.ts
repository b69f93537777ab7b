import type { community as english } from '../en/community';

export const community: typeof english = {
  title: 'Comunidad',
  yourPoints: 'Tus puntos',
  rank: 'N.º {{rank, number}}',
  unranked: 'Aún sin puesto',
  leading: 'Vas en primer lugar',
  toPass_one: 'Te falta {{count, number}} punto para el n.º {{rank}}',
  toPass_other: 'Te faltan {{count, number}} puntos para el n.º {{rank}}',
  view: 'Mostrar',
  views: { week: 'Semana', all: 'General', history: 'Historial' },
  scope: { week: 'Top 100 desde el lunes, 00:00 UTC', all: 'Top 100 de todos los tiempos' },
  you: 'Tú',
  entry: 'Puesto {{rank}}: {{name}}, {{points}}',
  emptyBoard: 'Nadie tiene puntos todavía',
  emptyHistory: 'Aún no tienes puntos',
  howToEarn:
    'Completa tu perfil, crea una publicación, cierra una venta o únete a un programa para ganar puntos.',
  reasons: {
    profile_complete: 'Perfil completado',
    listing_created: 'Publicación creada',
    sale_completed: 'Venta completada',
    programme_joined: 'Alta en un programa',
    admin_adjust: 'Ajuste de un administrador',
  },
  values: {
    title: 'Valores de puntos',
    hint: 'Los nuevos valores se aplican desde ahora. Para cambiar los puntos de alguien, abre Miembros.',
    saved: 'Valores guardados',
    profileComplete: 'Completar el perfil (una vez)',
    listingCreated: 'Crear una publicación (hasta {{limit}} al día)',
    saleSeller: 'Completar una venta, como vendedor',
    saleBuyer: 'Completar una venta, como comprador',
    programmeJoined: 'Unirse a un programa',
  },
};

import type { me as english } from '../en/me';

export const me: typeof english = {
  tabs: { index: 'Descubrir', market: 'Mercado', chats: 'Chats', community: 'Comunidad', me: 'Yo' },
  unread: '{{tab}}, {{unread, number}} sin leer',
  creatorRole: 'Creador',
  sections: { activity: 'Tu actividad', account: 'Cuenta', about: 'Información' },
  publicProfile: 'Ver perfil público',
  requestDeletion: 'Solicitar la eliminación de datos',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en este dispositivo?',
    message: 'Se borran los borradores y los mensajes sin enviar de este dispositivo.',
  },
  preferences: {
    title: 'Preferencias',
    device: 'En este dispositivo',
    privacy: 'Privacidad',
    notifications: 'Notificaciones',
    notificationsHint: 'Avisos de tus compras y ventas.',
    unit: 'Unidad de distancia',
    km: 'Kilómetros',
    mi: 'Millas',
    language: 'Idioma',
    hide: 'Ocultarme en Descubrir',
    hideHint:
      'También sales de la clasificación que ven los demás, y las distancias se miden al centro de tu ciudad. Aún pueden contactarte desde tus publicaciones y chats.',
    ads: 'Anuncios personalizados',
    adsHint:
      'Los anuncios pueden elegirse por tus intereses y tu ciudad. Los anunciantes nunca saben quién eres.',
  },
  devices: {
    title: 'Dispositivos conectados',
    hint: 'Cierra la sesión de cualquier dispositivo que no reconozcas. Pierde el acceso al instante.',
    unnamed: 'Dispositivo desconocido',
    current: 'Este dispositivo',
    signedIn: 'Sesión iniciada el {{date}}',
    lastUsed: 'Último uso: {{when}}',
    signOut: 'Cerrar sesión en {{name}}',
    confirm: '¿Cerrar sesión en {{name}}?',
    confirmMessage: 'Tendrá que volver a iniciar sesión con Google.',
    done: 'Se cerró la sesión del dispositivo',
  },
  blocked: {
    title: 'Miembros bloqueados',
    emptyTitle: 'No has bloqueado a nadie',
    emptyHint: 'Bloquea a alguien desde su perfil y no podrán verse ni escribirse.',
    unblock: 'Desbloquear',
    unblockNamed: 'Desbloquear a {{name}}',
    done: 'Has desbloqueado a {{name}}',
  },
  admin: {
    title: 'Administración',
    queues: 'Pendiente de decisión',
    manage: 'Gestionar',
    reportedAds: 'Anuncios denunciados',
  },
};

import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Chats',
  conversation: 'Chat',
  empty: {
    title: 'Aún no tienes chats',
    hint: 'Escribe a un miembro desde su perfil o desde una de sus publicaciones.',
    action: 'Explorar el Mercado',
  },
  unread_one: '{{count}} mensaje sin leer',
  unread_other: '{{count}} mensajes sin leer',
  fromYou: 'Tú: {{text}}',
  fromPartner: '{{name}}: {{text}}',
  photo: 'Foto',
  viewPhoto: 'Ver foto',
  photoFailed: 'La foto no se ha cargado',
  paymentRequest: 'Solicitud de pago',
  messages: 'Mensajes',
  noMessages: { title: 'Aún no hay mensajes', hint: 'Saluda para empezar la conversación.' },
  closed: 'Esta cuenta ya no está activa, así que no puedes enviar mensajes aquí.',
  viewProfile: 'Ver perfil',
  requestPayment: 'Solicitar pago',
  toBuy: 'Me gustaría comprarlo',
  listing: {
    gone: 'Esta publicación ya no está disponible',
    view: 'Ver publicación',
    sold: 'Vendida',
    detach: 'Quitar publicación',
  },
  composer: {
    label: 'Mensaje',
    placeholder: 'Escribe un mensaje…',
    send: 'Enviar',
    addPhoto: 'Enviar una foto',
  },
  sending: 'Enviando…',
  notSent: 'Mensaje no enviado',
  discard: 'Descartar',
  push: {
    title: 'Notificación simulada',
    body: 'Es una prueba del modo local. Puedes desactivar las notificaciones en Preferencias.',
  },
};

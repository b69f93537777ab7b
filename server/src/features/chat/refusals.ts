import { reason } from '../../platform';

export const cannotMessage = reason(403, 'cannot_message', {
  en: "You can't message this member",
  es: 'No puedes enviar mensajes a este miembro',
});

export const ownChat = reason(400, 'own_chat', {
  en: "You can't message yourself",
  es: 'No puedes enviarte mensajes a ti',
});

import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  tagline: 'Compra, vende y contrata cerca de casa.',
  promises: {
    people: 'Encuentra gente por profesión, interés o distancia',
    chat: 'Habla con quien vende antes de decidir',
    escrow: 'Paga en garantía y libera al recibir',
  },
  google: 'Continuar con Google',
  waiting: 'Iniciando sesión…',
  newHere: '¿Primera vez? Así también creas tu cuenta.',
  legal: 'Al continuar aceptas los términos. Google nos comparte tu nombre y tu foto, nunca tu correo.',
  terms: 'Términos',
  privacy: 'Privacidad',
  otherLanguage: 'English',
  destination: {
    listing: 'Inicia sesión para ver esta publicación',
    people: 'Inicia sesión para ver este perfil',
    other: 'Inicia sesión para abrir tu enlace',
    hint: 'Es solo para miembros y se abrirá en cuanto entres.',
  },
  ended: {
    expiry: 'Tu sesión terminó. Vuelve a entrar; tus borradores siguen guardados.',
    revoked: 'Se cerró la sesión de este dispositivo y se borraron sus chats y borradores.',
    erased: 'Tu cuenta se eliminó y sus datos se borraron de este dispositivo.',
    pending:
      'Cerraste sesión aquí, pero el servidor aún no lo sabe. La app lo sigue intentando. También puedes cerrar esta sesión en Dispositivos, desde otro dispositivo.',
  },
  failure: {
    title: 'No se pudo iniciar sesión',
    denied: 'Google no permitió este inicio de sesión. Inténtalo de nuevo o elige otra cuenta.',
    refused: 'Google rechazó este inicio de sesión ({{code}}). Inténtalo de nuevo o elige otra cuenta.',
    blocked:
      'Tu navegador bloqueó la ventana de Google. Permite las ventanas emergentes e inténtalo de nuevo.',
    unfinished: 'El inicio de sesión con Google no terminó. Revisa tu conexión e inténtalo de nuevo.',
    silent: 'Google no responde. Revisa tu conexión e inténtalo de nuevo.',
    tooSlow: 'La conexión es demasiado lenta para entrar, o se ha caído. Revísala e inténtalo de nuevo.',
    notSetUp: 'Este servidor aún no tiene configurado el acceso con Google. Avisa a quien lo administra.',
  },
  demo: {
    title: 'Explora como',
    standIn: 'Este servidor está en modo local, así que el botón de Google también es simulado.',
    newMember: 'Nuevo',
    buyer: 'Comprador',
    seller: 'Vendedor',
    admin: 'Administrador',
  },
  return: {
    title: 'Ya casi está',
    closing: 'Iniciando sesión. Puedes cerrar esta ventana.',
    openAppHint: 'Vuelve a la app para terminar de iniciar sesión.',
    openApp: 'Abrir la app',
    staleTitle: 'Este inicio de sesión terminó',
    staleHint: 'Empieza de nuevo desde la pantalla de acceso.',
    startAgain: 'Volver al acceso',
  },
};

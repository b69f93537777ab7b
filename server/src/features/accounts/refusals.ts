import { reason } from '../../platform';

export const accountRefusals = {
  badToken: reason(401, 'bad_token', {
    en: "Google's answer couldn't be verified. Try again",
    es: 'No se pudo verificar la respuesta de Google. Vuelve a intentarlo',
  }),
  staleSignIn: reason(401, 'stale_sign_in', {
    en: 'This sign-in expired or was already used. Try again',
    es: 'Este inicio de sesión ha caducado o ya se usó. Vuelve a intentarlo',
  }),
  googleUnreachable: reason(503, 'google_unreachable', {
    en: "Google isn't answering. Try again in a moment",
    es: 'Google no responde. Vuelve a probar en un momento',
  }),
  adminFromAfar: reason(403, 'local_admin_only', {
    en: 'The local admin can sign in only on the computer that runs the server',
    es: 'El administrador local solo puede entrar desde el equipo que ejecuta el servidor',
  }),
  noGooglePhoto: reason(404, 'no_google_photo', {
    en: "Your Google picture isn't available. Choose another photo",
    es: 'Tu foto de Google no está disponible. Elige otra foto',
  }),
  noCityNearby: reason(404, 'no_city_nearby', {
    en: 'We know no town near you. Type its name instead',
    es: 'No conocemos ninguna localidad cercana. Escribe su nombre',
  }),
  positionMissing: reason(400, 'position_missing', {
    en: 'Share your location to find the nearest city',
    es: 'Comparte tu ubicación para encontrar la ciudad más cercana',
  }),
  selfBlock: reason(400, 'self_block', {
    en: "You can't block yourself",
    es: 'No puedes bloquear tu propia cuenta',
  }),
  tooManyBlocks: reason(409, 'too_many_blocks', {
    en: 'Your block list is full. Unblock someone first',
    es: 'Tu lista de bloqueos está llena. Desbloquea a alguien primero',
  }),
};

export const sessionEndings = {
  revoked: reason(401, 'session_revoked', {
    en: 'This device was signed out',
    es: 'Se cerró la sesión de este dispositivo',
  }),
  erased: reason(401, 'account_erased', { en: 'This account was deleted', es: 'Esta cuenta se eliminó' }),
};

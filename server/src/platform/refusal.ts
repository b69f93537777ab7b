import { LANGUAGES, type Language, type RefusalBody, type Wording } from '@marketplace/contract';

export interface Reason {
  status: number;
  code: string;
  wording: Wording;
  retryAfterSeconds?: number;
}

export const reason = (status: number, code: string, wording: Wording): Reason => ({ status, code, wording });

/** A "no" that the member may read. Anything else that is thrown is a fault, and stays in the log. */
export class Refusal extends Error {
  /** With a `field`, the app shows the message beside that input. */
  constructor(
    readonly reason: Reason,
    readonly field?: string,
  ) {
    super(reason.code);
  }

  toBody(language: Language): RefusalBody {
    const message = this.reason.wording[language];
    const fields = this.field ? { [this.field]: message } : undefined;
    return { error: { code: this.reason.code, message, fields } };
  }
}

/** Refuses one field for a fault that only the database can reveal. */
export const invalidField = (field: string, wording: Wording) =>
  new Refusal(reason(400, 'invalid', wording), field);

/** Input that broke its schema. Messages are already in the caller's language. */
export class InvalidInput extends Refusal {
  constructor(private readonly fields: Record<string, string>) {
    const [first = ''] = Object.values(fields);
    super(
      reason(400, 'invalid', Object.fromEntries(LANGUAGES.map((language) => [language, first])) as Wording),
    );
  }

  override toBody(language: Language): RefusalBody {
    return { error: { ...super.toBody(language).error, fields: this.fields } };
  }
}

export const refusals = {
  malformed: reason(400, 'malformed', {
    en: "The request couldn't be read",
    es: 'No se pudo leer la solicitud',
  }),
  noPlace: reason(400, 'no_place', {
    en: 'To filter by distance, share your location or choose a city in your profile',
    es: 'Para filtrar por distancia, comparte tu ubicación o elige una ciudad en tu perfil',
  }),
  signedOut: reason(401, 'signed_out', { en: 'Sign in to continue', es: 'Inicia sesión para continuar' }),
  adminsOnly: reason(403, 'admins_only', {
    en: 'Only admins can do this',
    es: 'Solo los administradores pueden hacer esto',
  }),
  notAdmitted: reason(403, 'not_admitted', {
    en: 'You can do this once an admin lets you in',
    es: 'Podrás hacer esto cuando un administrador te deje entrar',
  }),
  setupUnfinished: reason(403, 'setup_unfinished', {
    en: 'Save your name first',
    es: 'Guarda primero tu nombre',
  }),
  accountInactive: reason(403, 'account_inactive', {
    en: 'Your account is hidden. Restore it to do this',
    es: 'Tu cuenta está oculta. Restáurala para hacer esto',
  }),
  profileHeld: reason(403, 'profile_held', {
    en: 'Your profile is held for review. Edit it, or wait for an admin to approve it',
    es: 'Tu perfil está retenido para revisión. Edítalo o espera a que un administrador lo apruebe',
  }),
  foreignOrigin: reason(403, 'foreign_origin', {
    en: 'This server answers only at its own address',
    es: 'Este servidor solo responde en su propia dirección',
  }),
  httpsOnly: reason(403, 'https_only', { en: 'Use https', es: 'Usa https' }),
  notFound: reason(404, 'not_found', { en: "We couldn't find that", es: 'No lo hemos encontrado' }),
  alreadyDone: reason(409, 'already_done', { en: 'That was already done', es: 'Eso ya estaba hecho' }),
  tooLarge: reason(413, 'too_large', {
    en: 'The request is too large',
    es: 'La solicitud es demasiado grande',
  }),
  keyReused: reason(422, 'key_reused', {
    en: 'This Idempotency-Key was used for another request',
    es: 'Esta Idempotency-Key ya se usó en otra solicitud',
  }),
  tooFast: reason(429, 'too_fast', {
    en: 'Too many attempts. Try again in a minute',
    es: 'Demasiados intentos. Vuelve a probar en un minuto',
  }),
  fault: reason(500, 'server_fault', {
    en: 'Something went wrong on our side. Try again',
    es: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo',
  }),
  unavailable: reason(503, 'unavailable', {
    en: 'The server is busy. Try again in a moment',
    es: 'El servidor está ocupado. Vuelve a probar en un momento',
  }),
};

/** Gives the value, or answers 404. */
export function orNotFound<T>(value: T | null | undefined, missing: Reason = refusals.notFound): T {
  if (value === null || value === undefined) throw new Refusal(missing);
  return value;
}

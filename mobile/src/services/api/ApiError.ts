import { refusalBody, type Wording } from '@marketplace/contract';
import { isAxiosError, isCancel } from 'axios';
import { usePreferences } from '@/store/preferences';

/** Faults that the server had no chance to word. */
const WORDINGS = {
  unreachable: {
    en: "Can't reach the server. Check your connection and try again.",
    es: 'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  },
  unexpected: { en: 'Something went wrong. Try again.', es: 'Algo salió mal. Inténtalo de nuevo.' },
  cancelled: { en: 'The request was cancelled.', es: 'Se canceló la solicitud.' },
} satisfies Record<string, Wording>;

/** What a proxy answers for a server that is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    /** 0 when no answer came. */
    readonly status: number,
    readonly code: string,
    message: string,
    /** The server's message for each refused field. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  get unreachable() {
    return this.code === 'unreachable';
  }

  /** The server said no, so nothing was changed and repeating the call will not help. */
  get refused() {
    return this.status >= 400 && this.status < 500;
  }
}

export const localError = (code: keyof typeof WORDINGS, status = 0) =>
  new ApiError(status, code, WORDINGS[code][usePreferences.getState().language]);

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return localError('cancelled');
  if (!isAxiosError(error)) return localError('unexpected');
  if (!error.response) return localError('unreachable');
  const { status, data } = error.response;
  const refusal = refusalBody.safeParse(data).data?.error;
  if (refusal) return new ApiError(status, refusal.code, refusal.message, refusal.fields);
  return localError(GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unexpected', status);
}

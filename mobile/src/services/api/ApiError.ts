import { refusalBody } from '@marketplace/contract';
import { isAxiosError, isCancel } from 'axios';
import { i18n } from '@/shared/translations';
import { WordedError } from '@/shared/ui/errorMessage';

/** What a proxy answers for a server that is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends WordedError {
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

/** A fault that the server had no chance to word. */
export const localError = (
  code: 'unreachable' | 'unconfirmed' | 'not_done' | 'already_done' | 'unexpected' | 'cancelled',
  status = 0,
) =>
  new ApiError(
    status,
    code,
    code === 'unexpected' || code === 'cancelled' ? i18n.t('unexpected') : i18n.t(code, { ns: 'connection' }),
  );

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

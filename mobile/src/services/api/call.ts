import {
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  fillPath,
  formatNear,
  type Geo,
  IDEMPOTENCY_HEADER,
  NEAR_HEADER,
  type Photo,
  type RequestOf,
  type ResponseOf,
} from '@marketplace/contract';
import type { AxiosRequestConfig } from 'axios';
import { usePreferences } from '@/store/preferences';
import { type Ending, endSession, useSession } from '@/store/session';
import { actOnce } from './actOnce';
import { localError, toApiError } from './ApiError';
import { learnFrom } from './freshness';
import { http } from './http';
import { photoForm } from './photoForm';
import { checkConnection, doubtUnlessAnswered } from './reachability';

export type ApiRequest<Name extends EndpointName> = RequestOf<Endpoints[Name]>;
export type ApiResponse<Name extends EndpointName> = ResponseOf<Endpoints[Name]>;

export interface CallOptions {
  signal?: AbortSignal;
  /** For calls that the member did not ask for: a failure opens neither the recovery screen nor a toast. */
  quiet?: boolean;
  /** The device's position, sent rounded. */
  near?: Geo | null;
}

/** The request may be left out where the endpoint takes nothing. */
export type RequestThen<Name extends EndpointName, Options> = keyof ApiRequest<Name> extends never
  ? [request?: ApiRequest<Name>, options?: Options]
  : [request: ApiRequest<Name>, options?: Options];

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

const ENDINGS: Partial<Record<string, Ending>> = {
  session_revoked: 'revoked',
  account_erased: 'erased',
  account_suspended: 'suspended',
};

async function send<Answer>(endpoint: Endpoint, config: AxiosRequestConfig, options: CallOptions) {
  const { token } = useSession.getState();
  const bearer = endpoint.access === 'public' ? null : token;
  const sessionChanged = () => bearer !== null && bearer !== useSession.getState().token;
  const answered = options.quiet ? undefined : doubtUnlessAnswered();
  try {
    const { data } = await http.request<Answer>({
      method: endpoint.method,
      url: endpoint.path,
      signal: options.signal,
      ...config,
      headers: {
        'accept-language': usePreferences.getState().language,
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(options.near && { [NEAR_HEADER]: formatNear(options.near) }),
        ...config.headers,
      },
    });
    // One account's answer must never reach the next account's screens.
    if (sessionChanged()) throw localError('cancelled');
    return data;
  } catch (cause) {
    const error = sessionChanged() ? localError('cancelled') : toApiError(cause);
    if (error.unreachable && !options.quiet) void checkConnection();
    if (error.status === 401 && bearer) await endSession(ENDINGS[error.code] ?? 'expiry', error.message);
    throw error;
  } finally {
    answered?.();
  }
}

function sendRequest<Name extends EndpointName>(
  name: Name,
  request: RequestParts,
  options: CallOptions,
): Promise<ApiResponse<Name>> {
  const endpoint: Endpoint = endpoints[name];
  const config: AxiosRequestConfig = {
    url: fillPath(endpoint.path, request.params),
    params: request.query,
    data: request.body,
    responseType: endpoint.produces ? 'text' : 'json',
  };
  // Without this, axios gives a call with no body a form's content type, which the server refuses.
  const headers = request.body === undefined ? { 'content-type': false } : {};
  if (endpoint.reads || endpoint.access === 'public') return send(endpoint, { ...config, headers }, options);
  // Checked at every step, since finding out what happened can outlast the session.
  const { token } = useSession.getState();
  const sendNow = <Answer>(to: Endpoint, what: AxiosRequestConfig) =>
    token === useSession.getState().token
      ? send<Answer>(to, what, options)
      : Promise.reject(localError('cancelled'));
  return actOnce<ApiResponse<Name>>(
    {
      send: (key) => sendNow(endpoint, { ...config, headers: { ...headers, [IDEMPOTENCY_HEADER]: key } }),
      settle: (key) => sendNow(endpoints.settleAttempt, { data: { key } }),
      quiet: options.quiet,
    },
    endpoint.creates && JSON.stringify([name, request]),
  );
}

export const callEndpoint = <Name extends EndpointName>(
  name: Name,
  request: RequestParts = {},
  options: CallOptions = {},
) => learnFrom(endpoints[name], request.params?.id, sendRequest(name, request, options));

/** Calls an endpoint of the contract by name. It rejects with an `ApiError`. */
export const call: <Name extends EndpointName>(
  name: Name,
  ...rest: RequestThen<Name, CallOptions>
) => Promise<ApiResponse<Name>> = (name, ...[request, options]) =>
  callEndpoint(name, request as RequestParts | undefined, options);

/** A photo on a slow uplink needs longer than any other call. */
const UPLOAD_TIMEOUT_MS = 90_000;

/** Uploads a picture on the device, reporting progress from 0 to 1. */
export async function uploadPhoto(
  file: { uri: string },
  onProgress?: (fraction: number) => void,
  options: CallOptions = {},
): Promise<Photo> {
  const config: AxiosRequestConfig = {
    data: await photoForm(file.uri),
    headers: { 'content-type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
  return send(endpoints.uploadPhoto, config, options);
}

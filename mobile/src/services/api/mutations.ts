import type { EndpointName } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/shared/ui';
import { endSession } from '@/store/session';
import type { ApiError } from './ApiError';
import { type ApiRequest, type ApiResponse, call, callEndpoint, type RequestParts } from './call';

interface MutationOptions<Name extends EndpointName> {
  onSuccess?: (answer: ApiResponse<Name>, request: ApiRequest<Name>) => unknown;
  /** Takes the place of the toast, for a form that shows the messages beside its fields. */
  onError?: (error: ApiError, request: ApiRequest<Name>) => unknown;
  quiet?: boolean;
}

/** Shows why a call failed. An ended session has its own notice on the sign-in screen. */
export function toastError(error: ApiError) {
  if (error.status === 401 || error.code === 'cancelled') return;
  showToast(error.message, { tone: 'danger' });
}

export function useApiMutation<Name extends EndpointName>(
  name: Name,
  { onSuccess, onError, quiet }: MutationOptions<Name> = {},
) {
  return useMutation<ApiResponse<Name>, ApiError, ApiRequest<Name>>({
    mutationFn: (request) => callEndpoint(name, request as RequestParts, { quiet }),
    onSuccess,
    onError: onError ?? (quiet ? undefined : toastError),
  });
}

/** Signs out on this device even when the server cannot be told. */
export async function signOut() {
  await call('signOut', {}, { quiet: true }).catch(() => undefined);
  await endSession('signOut');
}

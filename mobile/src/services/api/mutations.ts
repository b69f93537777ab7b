import type { EndpointName } from '@marketplace/contract';
import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { confirm, type Question, showToast } from '@/shared/ui';
import type { ApiError } from './ApiError';
import { type ApiRequest, type ApiResponse, callEndpoint, type RequestParts } from './call';

interface MutationOptions<Name extends EndpointName> {
  onSuccess?: (answer: ApiResponse<Name>, request: ApiRequest<Name>) => unknown;
  /** Takes the place of the toast, for a form that shows the messages beside its fields. */
  onError?: (error: ApiError, request: ApiRequest<Name>) => unknown;
  quiet?: boolean;
  /** `mutate` goes ahead only if the member agrees to this. */
  question?: Question;
}

/** Shows why a call failed. An ended session has its own notice on the sign-in screen. */
export function toastError(error: ApiError) {
  if (error.status === 401 || error.code === 'cancelled') return;
  showToast(error.message, { tone: error.code === 'already_done' ? 'success' : 'danger' });
}

/** `mutate` ignores a request that repeats the one still under way. */
export function useApiMutation<Name extends EndpointName>(
  name: Name,
  { onSuccess, onError, quiet, question }: MutationOptions<Name> = {},
) {
  const cache = useQueryClient().getMutationCache();
  const mutation = useMutation<ApiResponse<Name>, ApiError, ApiRequest<Name>>({
    mutationKey: [name],
    mutationFn: (request) => callEndpoint(name, request as RequestParts, { quiet }),
    onSuccess,
    onError: onError ?? (quiet ? undefined : toastError),
  });
  const mutate: typeof mutation.mutate = (...args) => {
    const running = cache.findAll({ mutationKey: [name], status: 'pending' }).at(-1);
    if (!running || hashKey([running.state.variables]) !== hashKey([args[0]])) mutation.mutate(...args);
  };
  const askThenMutate: typeof mutate = (...args) =>
    question ? void confirm(question).then((agreed) => agreed && mutate(...args)) : mutate(...args);
  return { ...mutation, mutate: askThenMutate };
}

export { ApiError, toApiError } from './ApiError';
export { type ApiRequest, type ApiResponse, call, uploadPhoto } from './call';
export { signOut, toastError, useApiMutation } from './mutations';
export { useApiPages, useApiQuery, useServerInfo } from './queries';
export { type ApiPages, fetchAfresh, invalidate, pagesKey, queryClient, queryKey } from './queryClient';
export { checkConnection } from './reachability';
export { saveQueriesPerAccount } from './savedQueries';
export { usePhotoUpload } from './usePhotoUpload';

export { ApiError, toApiError } from './ApiError';
export { type ApiRequest, call, uploadPhoto } from './call';
export { findCard } from './cards';
export { toastError, useApiMutation } from './mutations';
export {
  type ApiPages,
  pagesKey,
  queryKey,
  useApiPages,
  useApiQuery,
  useFreshMe,
  useServerInfo,
} from './queries';
export { queryClient } from './queryClient';
export { fetchAfresh, refreshScreen, refreshTopics } from './freshness';
export { OnScreen } from './OnScreen';
export { checkConnection, doubtUnlessAnswered, whenReachable } from './reachability';
export { saveQueriesPerAccount } from './savedQueries';
export { resumeSignOuts, signOut, useSignOutPending } from './signOut';
export { type Uploads, usePhotoUpload } from './usePhotoUpload';

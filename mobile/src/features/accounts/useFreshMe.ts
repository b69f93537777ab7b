import { useQuery } from '@tanstack/react-query';
import { call } from '@/services/api';
import { setMe, useSession } from '@/store/session';

async function refreshMe(signal: AbortSignal) {
  const before = useSession.getState().me;
  const me = await call('getMe', {}, { signal });
  // A save that finished meanwhile is newer than this answer.
  if (useSession.getState().me === before) setMe(me);
  return me;
}

/** Keeps `useMe()` true to the server: at launch, on returning to the app, and on `invalidate('getMe')`. */
export function useFreshMe() {
  const accountId = useSession((session) => session.me?.id);
  useQuery({
    queryKey: ['getMe', 'session', accountId],
    queryFn: ({ signal }) => refreshMe(signal),
    enabled: accountId !== undefined,
    refetchOnWindowFocus: true,
  });
}

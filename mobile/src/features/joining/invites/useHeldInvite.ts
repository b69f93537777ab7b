import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, toApiError } from '@/services/api';
import { communityStore } from '@/store/community';
import { setMe, useSession } from '@/store/session';

const RETRY_AFTER_MS = 3000;

export const useInviteCode = () => communityStore((state) => state.inviteCode);
export const dropInviteCode = () => void communityStore.setState({ inviteCode: null });

/** Spends the code of an opened invite link once someone is signed in. It outlasts a failing network. */
export function useHeldInvite() {
  const code = useInviteCode();
  const me = useSession((session) => session.me);
  const { error, isSuccess } = useQuery({
    queryKey: ['heldInvite', me?.id, code],
    enabled: me !== null && code !== null,
    gcTime: 0,
    staleTime: Infinity,
    retry: (_, cause) => !toApiError(cause).refused || toApiError(cause).status === 429,
    retryDelay: RETRY_AFTER_MS,
    async queryFn() {
      setMe(await call('acceptInvite', { body: { code: code ?? '' } }, { quiet: true }));
      return true;
    },
  });

  // A refused code stays for as long as a screen says why.
  const isIn = me?.admission === 'admitted' && me.setupDone;
  useEffect(() => {
    if (isSuccess || (error && isIn)) dropInviteCode();
  }, [isSuccess, error, isIn]);
}

import type { Community } from '@marketplace/contract';

import { createDeviceStore } from './deviceStore';

interface CommunityState {
  /** Null until the server has answered once. */
  community: Community | null;
  /** The code of an invite link that was opened and is not yet spent. */
  inviteCode: string | null;
}

/** Belongs to the device, since both parts are needed before sign-in and must survive the trip through Google. */
export const communityStore = createDeviceStore<CommunityState>('community', () => ({
  community: null,
  inviteCode: null,
}));

export const useCommunity = () => communityStore((state) => state.community);

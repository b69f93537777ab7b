import type { Community } from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface CommunityState {
  /** Null until the server has answered once. */
  community: Community | null;
  /** The code of an invite link that was opened and is not yet spent. */
  inviteCode: string | null;
}

/** Belongs to the device, since both parts are needed before sign-in and must survive the trip through Google. */
export const communityStore = create<CommunityState>()(
  persist((): CommunityState => ({ community: null, inviteCode: null }), {
    name: 'community',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const useCommunity = () => communityStore((state) => state.community);

import { communityIconPath } from '@marketplace/contract';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useApiQuery } from '@/services/api';
import { communityStore } from '@/store/community';

const TAB_ICON_SIDE = 64;

/** Keeps `useCommunity()` and the browser's tab true to the server. */
export function useFreshCommunity() {
  const query = useApiQuery('getCommunity', {}, { quiet: true });
  const community = query.data;
  useEffect(() => {
    if (!community) return;
    void communityStore.setState({ community });
    if (Platform.OS !== 'web') return;
    document.title = community.name;
    document
      .querySelector('link[rel=icon]')
      ?.setAttribute('href', communityIconPath(community, TAB_ICON_SIDE));
  }, [community]);
  return query;
}

import { useState } from 'react';

/** Spins only for a refresh that the member pulled for, never for one in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    if (!refresh) return;
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}

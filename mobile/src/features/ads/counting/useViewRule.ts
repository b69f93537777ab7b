import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useInFront } from '@/shared/foreground';
import { useCovered } from '@/shared/ui';
import type { AdFeed } from '../feed/AdFeed';

const VIEW_MS = 1000;

/** Counts a view once half of the loaded banner has been in sight for one unbroken second. */
export function useViewRule(feed: AdFeed, slot: number, token: string, loaded: boolean): void {
  const showing = [loaded, useIsFocused(), useInFront(), !useCovered()].every(Boolean);

  // The board is followed outside React, where a change would force a render into the scrolling frame.
  useEffect(() => {
    if (!showing) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function interrupt() {
      clearTimeout(timer);
      timer = undefined;
    }
    function follow() {
      if (!feed.board.getState().inView.includes(slot)) return interrupt();
      timer ??= setTimeout(() => feed.count(token, 'view'), VIEW_MS);
    }
    follow();
    const unsubscribe = feed.board.subscribe(follow);
    return () => {
      unsubscribe();
      interrupt();
    };
  }, [feed, slot, token, showing]);
}

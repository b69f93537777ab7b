import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCovered } from '@/shared/ui';
import type { AdFeed } from '../feed/AdFeed';
import { useInFront } from './useInFront';

const VIEW_MS = 1000;

/** Counts a view once half of the loaded banner has been in sight for one unbroken second. */
export function useViewRule(feed: AdFeed, slot: number, token: string, loaded: boolean): void {
  const halfOnScreen = useStore(feed.board, ({ inView }) => inView.includes(slot));
  const seen = [loaded, halfOnScreen, useIsFocused(), useInFront(), !useCovered()].every(Boolean);

  useEffect(() => {
    if (!seen) return;
    const timer = setTimeout(() => feed.count(token, 'view'), VIEW_MS);
    return () => clearTimeout(timer);
  }, [feed, token, seen]);
}

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { OnScreen } from '@/services/api';

function FollowFocus({ children }: { children: ReactNode }) {
  return <OnScreen value={useIsFocused()}>{children}</OnScreen>;
}

/** Every navigator takes this, so that its screens catch up when they are returned to. */
export const screenLayout = ({ children }: { children: ReactNode }) => <FollowFocus>{children}</FollowFocus>;

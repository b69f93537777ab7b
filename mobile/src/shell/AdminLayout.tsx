import { Stack } from 'expo-router';
import { useMe } from '@/store/session';
import { NotFoundScreen } from './NotFoundScreen';
import { screenLayout } from './screenLayout';

/** The server refuses other members too; this only spares them a screen of refusals. */
export function AdminLayout() {
  return useMe().role === 'admin' ? (
    <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false }} />
  ) : (
    <NotFoundScreen />
  );
}

import { Stack } from 'expo-router';
import { useReducedMotion } from '@/shared/ui';
import { useMe } from '@/store/session';
import { NotFoundScreen } from './NotFoundScreen';
import { screenLayout } from './screenLayout';
import { transitionTo } from './transitions';

/** The server refuses other members too; this only spares them a screen of refusals. */
export function AdminLayout() {
  const fades = useReducedMotion();
  return useMe().role === 'admin' ? (
    <Stack
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: fades ? 'fade' : transitionTo(route.name),
      })}
    />
  ) : (
    <NotFoundScreen />
  );
}

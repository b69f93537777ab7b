import { getForegroundPermissionsAsync, PermissionStatus } from 'expo-location';
import { useEffect } from 'react';
import { call } from '@/services/api';
import { onForeground } from '@/shared/foreground';
import { createAccountStore } from '@/store/accountStore';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';

/** Tells a permission that was reset from one that this device was never asked for. */
const useGrant = createAccountStore('locationGrant', () => ({ granted: false }));

async function followPermission() {
  const { granted, status } = await getForegroundPermissionsAsync();
  const withdrawn = !granted && (status === PermissionStatus.DENIED || useGrant.getState().granted);
  if (withdrawn) await call('updateMe', { body: { geo: null } }, { quiet: true });
  useGrant.setState({ granted });
}

/** Takes the saved position off the server once the device's permission is withdrawn. */
export function PositionConsent() {
  const { geoFromDevice } = useMe();
  const online = useOnline();
  useEffect(() => {
    if (!geoFromDevice || !online) return;
    // A failure leaves all as it was, for the next return to the app.
    const check = () => void followPermission().catch(() => undefined);
    check();
    return onForeground(check);
  }, [geoFromDevice, online]);
  return null;
}

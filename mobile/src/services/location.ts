import { roundGeo, type Geo } from '@marketplace/contract';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { onForeground } from '@/shared/foreground';
import { promptSettings } from '@/shared/ui';
import { withTimeout } from '@/shared/withTimeout';

/** Why there is no position: never asked, refused, switched off, or no fix in time. */
export type LocationFailure = 'unasked' | 'denied' | 'off' | 'noFix';
type Located = { position: Geo; failure?: undefined } | { position: null; failure: LocationFailure };

const FIX_TIMEOUT_MS = 8000;
/** A browser's prompt answers only once it also has a fix, which may be never. */
const PROMPT_TIMEOUT_MS = 60_000;
const MAX_FIX_AGE_MS = 2 * 60_000;

const failed = (failure: LocationFailure): Located => ({ position: null, failure });

/** Undefined until the first attempt has ended. */
const useLocated = create<{ located?: Located }>(() => ({}));

/** Unless told otherwise, the library lets a browser answer with a position of any age. */
const NEW_FIX = { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false, maximumAge: 0 };

async function fix(): Promise<Located> {
  if (!(await Location.hasServicesEnabledAsync())) return failed('off');
  // A phone keeps its last known position up to date. In a browser it is only this page's last answer.
  const known =
    Platform.OS === 'web' ? null : await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
  const { coords } = known ?? (await Location.getCurrentPositionAsync(NEW_FIX));
  return { position: roundGeo({ lat: coords.latitude, lng: coords.longitude }) };
}

async function fixIfAllowed({ status }: Location.PermissionResponse): Promise<Located> {
  if (status === Location.PermissionStatus.GRANTED) return withTimeout(FIX_TIMEOUT_MS, fix());
  return failed(status === Location.PermissionStatus.DENIED ? 'denied' : 'unasked');
}

async function askThenFix(): Promise<Located> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted) return fixIfAllowed(permission);
  if (!permission.canAskAgain) {
    await promptSettings('location');
    return failed('denied');
  }
  return fixIfAllowed(await withTimeout(PROMPT_TIMEOUT_MS, Location.requestForegroundPermissionsAsync()));
}

async function remember(attempt: Promise<Located>): Promise<Located> {
  const located = await attempt.catch(() => failed('noFix'));
  useLocated.setState({ located });
  return located;
}

/** For a tap on "Use my location", which may open the system's prompt. It never rejects. */
export const requestLocation = () => remember(askThenFix());

const locateQuietly = () => void remember(Location.getForegroundPermissionsAsync().then(fixIfAllowed));

/**
 * The device's rounded position if the member has allowed it, for a call's `near`. It never prompts.
 * While `near` is null the server measures from the profile's city.
 */
export function useDeviceLocation(): { near: Geo | null; failure?: LocationFailure } {
  const located = useLocated((state) => state.located);
  useEffect(() => {
    locateQuietly();
    // The member may have moved, or come back from Settings.
    return onForeground(locateQuietly);
  }, []);
  return { near: located?.position ?? null, failure: located?.failure };
}

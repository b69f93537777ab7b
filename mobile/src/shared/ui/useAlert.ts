import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from './announce';

/** Browsers read out a new `role="alert"` by themselves; phones have to be told. */
export function useAlert(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') announce(message);
  }, [message]);
}

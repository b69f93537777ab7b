import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { i18n } from '../../translations';
import { confirm } from '../overlays/Dialog';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keep'),
    destructive: true,
  });

/**
 * Asks before the screen is left with unsaved changes.
 * Returns `allowLeaving`, to call after a save and just before navigating away.
 */
export function useUnsavedGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (allowed.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((discard) => {
      if (!discard) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return () => {
    allowed.current = true;
  };
}

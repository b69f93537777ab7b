import { Linking, Platform } from 'react-native';
import { i18n } from '../../translations';
import { confirm } from './Dialog';

const ICONS = { photos: 'images-outline', camera: 'camera-outline', location: 'location-outline' } as const;

/** Explains a denied permission and offers the way to Settings, which a browser does not have. */
export async function promptSettings(permission: keyof typeof ICONS): Promise<void> {
  const about = { icon: ICONS[permission], title: i18n.t(`permission.${permission}.title`) };
  if (Platform.OS === 'web') {
    await confirm({
      ...about,
      message: i18n.t('permission.inBrowser'),
      confirmLabel: i18n.t('close'),
      cancelLabel: null,
    });
    return;
  }
  const agreed = await confirm({
    ...about,
    message: i18n.t(`permission.${permission}.message`),
    confirmLabel: i18n.t('permission.openSettings'),
    cancelLabel: i18n.t('notNow'),
  });
  if (agreed) await Linking.openSettings();
}

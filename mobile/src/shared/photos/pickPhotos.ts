import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { i18n } from '../translations';
import { promptSettings, showMenu, showToast, type MenuAction } from '../ui';
import { downscale, type LocalPhoto } from './localPhoto';

const SOURCES = {
  library: {
    permission: 'photos',
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: (limit: number) =>
      ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
  },
  camera: {
    permission: 'camera',
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: () => ImagePicker.launchCameraAsync(),
  },
} as const;

async function prepare(assets: ImagePicker.ImagePickerAsset[]): Promise<LocalPhoto[]> {
  const photos = [];
  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets) photos.push(await downscale(asset));
  return photos;
}

/** Up to `limit` downscaled pictures. None if the member cancels, or has been told why it cannot be done. */
async function pickPhotos(source: keyof typeof SOURCES, limit = 1): Promise<LocalPhoto[]> {
  const { permission, ask, open } = SOURCES[source];
  try {
    if (!(await ask()).granted) {
      await promptSettings(permission);
      return [];
    }
    const { assets } = await open(limit);
    // Browsers ignore the limit.
    return await prepare(assets?.slice(0, limit) ?? []);
  } catch {
    showToast(i18n.t('photo.pickFailed'), { tone: 'danger' });
    return [];
  }
}

/** Android may kill the app while the picker is open. This is what was picked, once, after the restart. */
export async function recoverPickedPhotos(): Promise<LocalPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return prepare(result && 'assets' in result ? (result.assets ?? []) : []);
}

interface PhotoChoice {
  title?: string;
  limit?: number;
  onPicked: (photos: [LocalPhoto, ...LocalPhoto[]]) => void;
  /** Listed after the library and the camera. */
  moreActions?: (MenuAction | false)[];
}

/** Asks where the pictures come from, then picks them. */
export function choosePhotos({
  title = i18n.t('photo.add'),
  limit,
  onPicked,
  moreActions = [],
}: PhotoChoice): void {
  const pickFrom = (source: keyof typeof SOURCES) => () => {
    void pickPhotos(source, limit).then(([first, ...others]) => first && onPicked([first, ...others]));
  };
  // A browser's own file chooser offers the camera where there is one.
  const hasCamera = Platform.OS !== 'web';
  if (!hasCamera && !moreActions.some(Boolean)) return pickFrom('library')();

  showMenu({
    title,
    actions: [
      { label: i18n.t('photo.library'), icon: 'images-outline', onPress: pickFrom('library') },
      hasCamera && { label: i18n.t('photo.camera'), icon: 'camera-outline', onPress: pickFrom('camera') },
      ...moreActions,
    ],
  });
}

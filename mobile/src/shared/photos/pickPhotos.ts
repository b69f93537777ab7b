import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { i18n } from '../translations';
import { promptSettings, showMenu, showToast, type MenuAction } from '../ui';
import { downscale, type LocalPhoto, type PickedFile } from './localPhoto';
import { openLibrary } from './openLibrary';

type Source = 'library' | 'camera';

const open = async (source: Source, limit: number) =>
  source === 'camera' ? ((await ImagePicker.launchCameraAsync()).assets ?? []) : openLibrary(limit);

/** Before Android 10, a photo also needs the permission to store it, which the picker asks for by itself. */
const isRefusal = (error: unknown) =>
  error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');

async function prepare(assets: PickedFile[]): Promise<LocalPhoto[]> {
  const photos = [];
  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets) photos.push(await downscale(asset));
  return photos;
}

/** Up to `limit` downscaled pictures. None if the member cancels, or has been told why it cannot be done. */
async function pickPhotos(source: Source, limit = 1): Promise<LocalPhoto[]> {
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      await promptSettings('camera');
      return [];
    }
    return await prepare((await open(source, limit)).slice(0, limit));
  } catch (error) {
    if (isRefusal(error)) await promptSettings('photos');
    else showToast(i18n.t('photo.pickFailed'), { tone: 'danger' });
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
  const pickFrom = (source: Source) => () => {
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

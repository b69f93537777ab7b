import { i18n } from '../translations';
import { present, showToast } from '../ui';
import type { CropOptions } from './CropSheet';
import type { LocalPhoto } from './localPhoto';

// On the web the sheet and its gesture libraries are a file of their own, which needs the server.
const loadSheet = () => import('./CropSheet').catch(() => undefined);

/** Call as the picker opens, so that the sheet is there by the time a picture is chosen. */
export const prepareCropper = () => void loadSheet();

/**
 * Lets the member frame a picture: undefined if they cancel, and null if the sheet could not be fetched.
 * A picture that the device cannot show comes back whole.
 */
export async function cropPhoto(
  { uri, decoded }: LocalPhoto,
  options: CropOptions,
): Promise<LocalPhoto | undefined | null> {
  if (!decoded) return options.keep?.({ uri }) ?? { uri };
  const sheet = await loadSheet();
  if (!sheet) {
    showToast(i18n.t('photo.crop.unavailable'), { tone: 'danger' });
    return null;
  }
  return present<LocalPhoto | undefined>((finish) => (
    <sheet.CropSheet photo={{ uri, decoded }} {...options} finish={finish} />
  ));
}

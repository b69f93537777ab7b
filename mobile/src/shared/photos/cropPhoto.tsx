import { i18n } from '../translations';
import { present, showToast } from '../ui';
import type { CropOptions } from './CropSheet';
import type { LocalPhoto } from './localPhoto';

/** Lets the member frame a picture; undefined if they cancel. One that the device cannot show comes back whole. */
export async function cropPhoto(
  { uri, decoded }: LocalPhoto,
  options: CropOptions,
): Promise<LocalPhoto | undefined> {
  if (!decoded) return { uri };
  // On the web the sheet and its gesture libraries are a file of their own, which needs the server.
  const sheet = await import('./CropSheet').catch(() =>
    showToast(i18n.t('photo.crop.unavailable'), { tone: 'danger' }),
  );
  if (!sheet) return undefined;
  return present((finish) => <sheet.CropSheet photo={{ uri, decoded }} {...options} finish={finish} />);
}

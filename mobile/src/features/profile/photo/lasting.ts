import type { LocalPhoto } from '@/shared/photos';

/** On a phone, a picked file stays in the app's cache after the app is killed. */
export const lasting = (photo: LocalPhoto) => Promise.resolve(photo);

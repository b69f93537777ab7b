import type { LocalPhoto } from './localPhoto';

/** On a phone, a picked file stays in the app's cache after the app is killed. */
export const keepAcrossReload = (photo: LocalPhoto) => Promise.resolve(photo);

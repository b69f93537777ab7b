export { cropPhoto, prepareCropper } from './cropPhoto';
export { keepAcrossReload } from './keepAcrossReload';
export type { LocalPhoto } from './localPhoto';
export { choosePhotos, recoverPickedPhotos } from './pickPhotos';

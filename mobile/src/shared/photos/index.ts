export { cropPhoto } from './cropPhoto';
export type { LocalPhoto } from './localPhoto';
export { choosePhotos, pickPhotos, recoverPickedPhotos } from './pickPhotos';
export { usePhotoUpload } from './usePhotoUpload';

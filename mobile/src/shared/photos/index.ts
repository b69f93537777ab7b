export { cropPhoto } from './cropPhoto';
export type { LocalPhoto } from './localPhoto';
export { choosePhotos, recoverPickedPhotos } from './pickPhotos';
export { usePhotoUpload } from './usePhotoUpload';

export { cropPhoto, prepareCropper } from './cropPhoto';
export { type LocalPhoto, scale } from './localPhoto';
export { choosePhotos, recoverPickedPhotos } from './pickPhotos';

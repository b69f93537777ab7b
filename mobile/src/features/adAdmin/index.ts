export { AdScreen } from './detail/AdScreen';
export { AdvertiserScreen } from './detail/AdvertiserScreen';
export { EditAdScreen, NewAdScreen } from './editor/AdEditor';
export { AdsScreen } from './list/AdsScreen';

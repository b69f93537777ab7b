export { AdScreen } from './detail/AdScreen';
export { AdvertiserScreen } from './detail/AdvertiserScreen';
export { EditAdScreen, NewAdScreen } from './editor/AdEditor';
export { type Artwork, ArtworkPicker, DraftBanner } from './editor/artwork';
export { AdsScreen } from './list/AdsScreen';
export { DailyChart } from './report/DailyChart';
export { AdRequestsScreen } from './shops/AdRequestsScreen';
export { figureText, viewsText } from './words';

export { MyAdScreen } from './MyAdScreen';
export { MyAdsScreen } from './MyAdsScreen';
export { ProposeScreen } from './ProposeScreen';

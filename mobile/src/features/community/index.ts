export { CommunityScreen } from './CommunityScreen';
export { PointValuesScreen } from './PointValuesScreen';

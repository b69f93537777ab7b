export { DistanceChoice } from './DistanceChoice';
export { LocateButton } from './LocateButton';

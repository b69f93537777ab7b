export { DistanceChoice } from './DistanceChoice';
export { LocateButton } from './LocateButton';
export { PositionConsent } from './PositionConsent';

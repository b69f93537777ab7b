export { DistanceChoice } from './DistanceChoice';

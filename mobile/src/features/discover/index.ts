export { DiscoverScreen } from './DiscoverScreen';
export { PersonScreen } from './PersonScreen';

export { AdBanner } from './banner/AdBanner';
export { AdSlot } from './banner/AdSlot';
export { AdEventSender } from './counting/AdEventSender';
export type { FeedRow } from './feed/slots';
export { useAdFeed } from './feed/useAdFeed';
export { inkOn } from './banner/ink';

export { ChatCopyCard, ListingCopyCard, ProfileCopyCard } from './copies';
export { PhotoStrip } from './PhotoStrip';

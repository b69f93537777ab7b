export { MarketScreen } from './browse/MarketScreen';
export { ListingCard } from './ListingCard';
export { MemberListings } from './MemberListings';

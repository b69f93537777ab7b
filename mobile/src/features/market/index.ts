export { MarketScreen } from './browse/MarketScreen';
export { CurrencyButton, deviceCurrency } from './CurrencyButton';
export { ListingScreen } from './detail/ListingScreen';
export { EditListingScreen } from './editor/EditListingScreen';
export { NewListingScreen } from './editor/NewListingScreen';
export { ListingCard } from './ListingCard';
export { MemberListings } from './MemberListings';
export { MyListingsScreen } from './owner/MyListingsScreen';
export { PurchaseDelivery } from './owner/PurchaseDelivery';

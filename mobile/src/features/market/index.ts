export { MarketScreen } from './browse/MarketScreen';
export { CurrencyButton, defaultCurrency } from './CurrencyButton';
export { ListingScreen } from './detail/ListingScreen';
export { EditListingScreen, NewListingScreen } from './editor/ListingEditor';
export { ListingCard } from './ListingCard';
export { MemberListings } from './MemberListings';
export { MyListingsScreen } from './owner/MyListingsScreen';
export { PurchaseDelivery } from './owner/PurchaseDelivery';
export { PriceField } from './PriceField';

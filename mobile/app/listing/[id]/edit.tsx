export { EditListingScreen as default } from '@/features/market';

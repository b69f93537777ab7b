export { MyListingsScreen as default } from '@/features/market';

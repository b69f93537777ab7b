export { AdsScreen as default } from '@/features/adAdmin';

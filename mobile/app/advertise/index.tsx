export { MyAdsScreen as default } from '@/features/advertise';

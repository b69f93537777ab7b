export { AdvertiserScreen as default } from '@/features/adAdmin';

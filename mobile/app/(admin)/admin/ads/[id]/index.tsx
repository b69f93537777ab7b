export { AdScreen as default } from '@/features/adAdmin';

export { AdRequestsScreen as default } from '@/features/adAdmin';

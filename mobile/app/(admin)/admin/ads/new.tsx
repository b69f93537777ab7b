export { NewAdScreen as default } from '@/features/adAdmin';

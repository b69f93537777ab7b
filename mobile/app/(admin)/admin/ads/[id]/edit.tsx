export { EditAdScreen as default } from '@/features/adAdmin';

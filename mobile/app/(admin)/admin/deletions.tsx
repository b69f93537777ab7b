export { DeletionsScreen as default } from '@/features/admin';

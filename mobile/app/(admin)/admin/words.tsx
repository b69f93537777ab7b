export { WordFilterScreen as default } from '@/features/admin';

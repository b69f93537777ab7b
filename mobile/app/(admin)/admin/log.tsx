export { AdminLogScreen as default } from '@/features/admin';

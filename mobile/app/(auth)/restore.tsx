export { RestoreScreen as default } from '@/features/deletion';

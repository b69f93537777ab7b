export { SetupScreen as default } from '@/features/profile';

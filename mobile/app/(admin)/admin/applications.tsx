export { ApplicationsScreen as default } from '@/features/joining';

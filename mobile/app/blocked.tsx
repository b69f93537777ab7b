export { BlockedScreen as default } from '@/features/accounts';

export { ReturnScreen as default } from '@/features/accounts';

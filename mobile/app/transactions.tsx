export { TransactionsScreen as default } from '@/features/escrow';

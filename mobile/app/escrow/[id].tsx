export { EscrowScreen as default } from '@/features/escrow';

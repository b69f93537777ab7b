export { DisputesScreen as default } from '@/features/escrow';

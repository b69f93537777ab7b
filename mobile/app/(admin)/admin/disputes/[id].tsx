export { DisputeScreen as default } from '@/features/escrow';

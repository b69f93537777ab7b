export { InviteDetailScreen as default } from '@/features/joining';

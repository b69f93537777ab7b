export { InvitesScreen as default } from '@/features/joining';

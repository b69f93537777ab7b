export { CommunitySettingsScreen as default } from '@/features/joining';

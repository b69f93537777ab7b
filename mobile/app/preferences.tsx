export { PreferencesScreen as default } from '@/features/accounts';

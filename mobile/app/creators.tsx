export { CreatorHubScreen as default } from '@/features/creators';

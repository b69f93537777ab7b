export { PersonScreen as default } from '@/features/discover';

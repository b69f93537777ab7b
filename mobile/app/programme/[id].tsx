export { ProgrammeScreen as default } from '@/features/creators';

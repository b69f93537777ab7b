export { NewProgrammeScreen as default } from '@/features/creators';

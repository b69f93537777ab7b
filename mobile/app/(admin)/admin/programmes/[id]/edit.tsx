export { EditProgrammeScreen as default } from '@/features/creators';

export { AdminProgrammesScreen as default } from '@/features/creators';

export { ParticipantsScreen as default } from '@/features/creators';

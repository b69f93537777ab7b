export { ProposeScreen as default } from '@/features/advertise';

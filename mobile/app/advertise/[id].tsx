export { MyAdScreen as default } from '@/features/advertise';

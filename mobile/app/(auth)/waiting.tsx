export { WaitingScreen as default } from '@/features/joining';

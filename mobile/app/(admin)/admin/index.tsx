export { AdminMenuScreen as default } from '@/shell/AdminMenuScreen';

export { Screen as ReturnScreen } from '@/shared/ui';

export { Screen as default } from '@/shared/ui';

export { PointValuesScreen as default } from '@/features/community';

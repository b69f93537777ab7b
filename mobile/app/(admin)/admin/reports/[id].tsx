export { ReportScreen as default } from '@/features/admin';

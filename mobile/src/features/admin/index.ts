export { AdminLogScreen } from './AdminLogScreen';
export { DeletionsScreen } from './DeletionsScreen';
export { MembersScreen } from './MembersScreen';
export { ReportScreen } from './reports/ReportScreen';
export { ReportsScreen } from './reports/ReportsScreen';
export { WordFilterScreen } from './WordFilterScreen';

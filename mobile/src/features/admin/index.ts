export { AdminLogScreen } from './AdminLogScreen';
export { DeletionsScreen } from './DeletionsScreen';
export { MembersScreen } from './MembersScreen';
export { ReportsScreen } from './ReportsScreen';

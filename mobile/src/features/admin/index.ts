export { AdminLogScreen } from './AdminLogScreen';
export { DeletionsScreen } from './DeletionsScreen';
export { MemberHeading } from './MemberHeading';
export { MembersScreen } from './MembersScreen';
export { ReportsScreen } from './ReportsScreen';

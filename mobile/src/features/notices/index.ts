export { NoticeAlerts, useUnreadNotices } from './alerts';
export { NoticesScreen } from './NoticesScreen';

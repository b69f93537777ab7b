export { NoticeAlerts, NoticeUpdates, useUnreadNotices } from './alerts';
export { NoticesScreen } from './NoticesScreen';

import { useApiQuery } from '@/services/api';

export const useUnreadCount = () => useApiQuery('countUnread', {}, { quiet: true }).data?.count ?? 0;

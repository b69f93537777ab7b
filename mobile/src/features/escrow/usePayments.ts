import { useServerInfo } from '@/services/api';

/** False once the server has said that it has no payment adapter. */
export const usePayments = () => useServerInfo()?.payments !== false;

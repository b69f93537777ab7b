import { isReturnAddress } from '@/features/accounts';

/** Android hands Google's answer to the router too. It is for the sign-in that waits, and is no screen. */
export const redirectSystemPath = ({ path }: { path: string }) => (isReturnAddress(path) ? null : path);

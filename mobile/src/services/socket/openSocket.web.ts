import { BEARER_SUBPROTOCOL } from '@marketplace/contract';

/** Browsers cannot set a header on a socket, and a token in the address would reach logs. */
export const openSocket = (url: string, token: string) => new WebSocket(url, [BEARER_SUBPROTOCOL, token]);

export const SOCKET_PATH = '/ws';
/** Browsers cannot set headers on a socket, so they offer the subprotocols `bearer` and the token. */
export const BEARER_SUBPROTOCOL = 'bearer';
export const MAX_FRAME_BYTES = 160 * 1024;
export const CLOSE_SIGNED_OUT = 4401;

export type SocketFrame =
  /** The answer to the app's `{type: "ping"}`. */
  | { type: 'pong' }
  /** Events may have been missed: fetch again what is on screen. */
  | { type: 'resync' }
  | { type: 'error'; clientId?: string; code: string; message: string };

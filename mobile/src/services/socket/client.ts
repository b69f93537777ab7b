import {
  API_PREFIX,
  CLOSE_SIGNED_OUT,
  type Language,
  type SendFrame,
  SOCKET_PATH,
} from '@marketplace/contract';
import { onForeground } from '@/shared/foreground';
import { useConnection } from '@/store/connection';
import { call, checkConnection, doubtUnlessAnswered } from '../api';
import { serverUrl } from '@/shared/serverUrl';
import { emitFrame, type ServerFrame } from './frames';
import { openSocket } from './openSocket';

const PING_AFTER_MS = 8_000;
/** For the handshake and for the answer to a ping. */
const ANSWER_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

let socket: WebSocket | null = null;
let stopDoubting: (() => void) | undefined;

function endDoubt() {
  stopDoubting?.();
  stopDoubting = undefined;
}

/** Whether the frame left. Only the server's answer shows that it arrived. */
export function sendOverSocket(frame: SendFrame | { type: 'ping' }): boolean {
  if (socket?.readyState !== WebSocket.OPEN) return false;
  socket.send(JSON.stringify(frame));
  stopDoubting ??= doubtUnlessAnswered();
  return true;
}

/** Keeps one socket open until the returned function is called. */
export function keepSocketOpen(token: string, language: Language): () => void {
  const url = `${serverUrl(API_PREFIX + SOCKET_PATH).replace(/^http/, 'ws')}?language=${language}`;
  let retryMs = FIRST_RETRY_MS;
  // One timer serves, since the client is always waiting for exactly one thing.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delayMs: number, step: () => void) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  // A dead connection may never report its close, so nothing waits for that.
  function hangUp() {
    clearTimeout(timer);
    endDoubt();
    if (!socket) return;
    const abandoned = socket;
    socket = abandoned.onmessage = abandoned.onclose = null;
    // Android ignores the closing of a socket that is still connecting, and opens it afterwards.
    abandoned.onopen = () => abandoned.close();
    abandoned.close();
  }

  function retryLater() {
    hangUp();
    void checkConnection();
    // Jittered, so that a restarted server is not met by every phone at once.
    after(retryMs * (0.5 + Math.random() / 2), connect);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function ping() {
    sendOverSocket({ type: 'ping' });
    after(ANSWER_WITHIN_MS, retryLater);
  }

  function connect() {
    hangUp();
    let opened = false;
    socket = openSocket(url, token);
    after(ANSWER_WITHIN_MS, retryLater);
    socket.onopen = () => {
      opened = true;
      after(PING_AFTER_MS, ping);
      emitFrame({ type: 'resync' });
    };
    socket.onmessage = ({ data }) => {
      // Reset here and not on open, so that a server that accepts and then drops still gets a growing pause.
      retryMs = FIRST_RETRY_MS;
      endDoubt();
      after(PING_AFTER_MS, ping);
      emitFrame(JSON.parse(String(data)) as ServerFrame);
    };
    socket.onclose = ({ code }) => {
      // A refused handshake looks like any network fault. Only a 401 over REST ends the session.
      const maybeSignedOut = code === CLOSE_SIGNED_OUT || (!opened && useConnection.getState().online);
      if (maybeSignedOut) call('getMe', {}, { quiet: true }).catch(() => undefined);
      retryLater();
    };
  }

  const stopWatchingServer = useConnection.subscribe(({ online }) => {
    if (online) connect();
  });
  const stopWatchingApp = onForeground(() => (socket?.readyState === WebSocket.OPEN ? ping() : connect()));
  connect();

  return () => {
    stopWatchingServer();
    stopWatchingApp();
    hangUp();
  };
}

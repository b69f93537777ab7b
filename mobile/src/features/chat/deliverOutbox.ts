import { toApiError } from '@/services/api';
import { onSocketFrame, sendOverSocket } from '@/services/socket';
import type { LocalPhoto } from '@/shared/photos';
import { dropMessage, markUploaded, type Outgoing, refuseMessage, useOutbox } from '@/store/outbox';
import { uploadPatiently } from './uploadPatiently';

const ANSWER_WITHIN_MS = 15_000;
const RETRY_AFTER_MS = 3_000;
/** How often each passing fault is met with a retry before the member is told. Any other code is a refusal. */
const RETRIES: Partial<Record<string, number>> = {
  unavailable: Infinity,
  too_fast: Infinity,
  server_fault: 3,
};

/** Sends the outbox one message at a time, which keeps its order through every retry. Returns the way to stop. */
export function deliverOutbox(onRefused: (message: Outgoing, reason: string) => void): () => void {
  let inFlight: Outgoing | undefined;
  let failures = 0;
  let upload: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resendAfter(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(send, delayMs);
  }

  // With the socket closed nothing leaves, and its next `resync` sends again.
  function send() {
    if (!inFlight?.body) return;
    const { file, photo, refusal, ...frame } = inFlight;
    if (sendOverSocket({ type: 'send', ...frame })) resendAfter(ANSWER_WITHIN_MS);
  }

  function refuse(message: Outgoing, reason: string) {
    onRefused(message, reason);
    refuseMessage(message.clientId, reason);
  }

  function startUpload(message: Outgoing, file: LocalPhoto) {
    const { signal } = (upload = new AbortController());
    uploadPatiently(file, message.clientId, signal).then(
      (photo) => signal.aborted || markUploaded(message.clientId, photo),
      (error: unknown) => signal.aborted || refuse(message, toApiError(error).message),
    );
  }

  function halt() {
    clearTimeout(timer);
    upload?.abort();
  }

  function advance() {
    const waiting = useOutbox.getState().messages.filter(({ refusal }) => refusal === undefined);
    const current = waiting.find(({ clientId }) => clientId === inFlight?.clientId);
    if (current && current.body === inFlight?.body) return;
    halt();
    inFlight = current ?? waiting[0];
    failures = 0;
    if (inFlight?.file && !inFlight.body) startUpload(inFlight, inFlight.file);
    else send();
  }

  const stops = [
    useOutbox.subscribe(advance),
    onSocketFrame('resync', send),
    onSocketFrame('message', ({ clientId }) => {
      if (useOutbox.getState().messages.some((each) => each.clientId === clientId)) dropMessage(clientId);
    }),
    onSocketFrame('error', ({ clientId, code, message: reason }) => {
      if (!inFlight || clientId !== inFlight.clientId) return;
      if (failures++ < (RETRIES[code] ?? 0)) return resendAfter(RETRY_AFTER_MS * (1 + Math.random()));
      refuse(inFlight, reason);
    }),
    halt,
  ];
  advance();
  return () => stops.forEach((stop) => stop());
}

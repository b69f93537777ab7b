import type { PushFrame, PushNotice } from '@marketplace/contract';
import { sendFrames, type Context } from '../../platform';

/** What an adapter for a push vendor implements. */
export interface PushSender {
  /** Called once, after the commit. A rejection is logged, and the notice is not sent again. */
  send(device: { memberId: string; token: string }, notice: PushNotice): Promise<void>;
}

/** Stands in for a vendor by using the socket, so it reaches only an app that is open. */
export const localSender = (root: Context): PushSender => ({
  send: ({ memberId, token }, notice) =>
    sendFrames<PushFrame>(root, [{ to: [memberId], frame: { type: 'push', token, notice } }]),
});

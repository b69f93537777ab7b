import { z } from 'zod';
import { endpoint } from './endpoint';

export interface PushNotice {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path?: string;
  /** The conversation that shows the same news. */
  conversationId?: string;
}

/** Local mode's stand-in for a push vendor. Only the device that registered `token` shows it. */
export interface PushFrame {
  type: 'push';
  token: string;
  notice: PushNotice;
}

const pushToken = z.string().regex(/^[\x21-\x7e]{1,1000}$/);

export const pushEndpoints = {
  setPushToken: endpoint({
    method: 'PUT',
    path: '/me/push',
    summary: "Send this device notices, in the request's language, until its session ends. Null stops them",
    changes: [],
    body: z.object({ token: pushToken.nullable() }),
  }),
};

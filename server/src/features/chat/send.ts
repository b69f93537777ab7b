import { sendFrame, type ChatFrame } from '@marketplace/contract';
import { z } from 'zod';
import {
  accessFault,
  parseInput,
  Refusal,
  type Allowance,
  type Context,
  type FrameHandler,
} from '../../platform';
import { chatPartner } from './access';
import { findSent } from './history';
import { cannotMessage } from './refusals';
import type { SendQueue } from './sendQueue';

const compiledFrame = z.compile(sendFrame);

/** A stored message is acknowledged by the frame that both members get. Only the rest is answered here. */
export const handleSend =
  (ctx: Context, allowance: Allowance, queueFor: (conversationId: string) => SendQueue): FrameHandler =>
  async (frame, connection) => {
    const { viewer, language } = connection;
    const fault = accessFault('member', viewer);
    if (fault) throw new Refusal(fault);
    const { conversationId, clientId, kind, body, listingId } = parseInput(compiledFrame, frame, language);
    const draft = { conversationId, senderId: viewer.id, clientId, kind, body, listingId };

    let refusal: Refusal | undefined;
    try {
      if (await allowance.spendOn(viewer.id, () => queueFor(conversationId).add(draft))) return;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error;
    }

    // A repeat is acknowledged again, even if the same message would be refused by now.
    const message = await findSent(ctx, draft);
    if (message) return connection.reply<ChatFrame>({ type: 'message', clientId, message });
    await chatPartner(ctx, conversationId, viewer.id);
    throw refusal ?? new Refusal(cannotMessage);
  };

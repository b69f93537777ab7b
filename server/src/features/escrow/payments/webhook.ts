import { API_PREFIX } from '@marketplace/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { parseInput, Refusal, refusals, type Context } from '../../../platform';
import { badSignature } from '../refusals';
import { confirmation, confirmPayment } from './confirmation';

const MAX_BODY_BYTES = 16 * 1024;
const anyEvent = z.object({ type: z.string() });
const paymentSucceeded = z.object({ data: confirmation });

function verifiedEvent(webhook: Webhook, { body, headers }: FastifyRequest): unknown {
  try {
    return webhook.verify(Buffer.isBuffer(body) ? body : '', headers as Record<string, string>);
  } catch (error) {
    throw new Refusal(error instanceof WebhookVerificationError ? badSignature : refusals.malformed);
  }
}

/** Without a secret the address does not exist. */
export function registerWebhook(app: FastifyInstance, ctx: Context): void {
  const secret = ctx.config.PAYMENT_WEBHOOK_SECRET;
  if (!secret) return;
  const webhook = new Webhook(secret);

  // The signature covers the exact bytes, so nothing may parse them first.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(`${API_PREFIX}/webhooks/payment`, { bodyLimit: MAX_BODY_BYTES }, async (request) => {
    const event = verifiedEvent(webhook, request);
    if (parseInput(anyEvent, event, 'en').type !== 'payment.succeeded') return { outcome: 'ignored' };
    const payment = parseInput(paymentSucceeded, event, 'en').data;
    try {
      return { outcome: await confirmPayment(ctx, payment) };
    } catch (err) {
      // The provider holds money that the ledger does not show, and only the operator can return it.
      ctx.log.error({ err, payment }, 'payment not recorded');
      throw err;
    }
  });
}

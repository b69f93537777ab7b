import type { Language } from '@marketplace/contract';
import { eq, or } from 'drizzle-orm';
import type { Context, Feature } from '../../platform';
import { sessions } from '../accounts';
import type { PushSender } from './sender';
import { pushTokens } from './tables';

export { localSender, type PushSender } from './sender';

/** A device that changes hands keeps its token, which then stops serving the account before. */
const setToken = (outer: Context, sessionId: string, token: string | null, language: Language) =>
  outer.transaction(async ({ db }) => {
    await db
      .delete(pushTokens)
      .where(or(eq(pushTokens.sessionId, sessionId), token ? eq(pushTokens.token, token) : undefined));
    if (token) await db.insert(pushTokens).values({ sessionId, token, language }).onConflictDoNothing();
  });

const devicesOf = (ctx: Context, memberId: string) =>
  ctx.db
    .select({ token: pushTokens.token, language: pushTokens.language })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.memberId, memberId));

export const push =
  (sender: PushSender | undefined): Feature =>
  (root) => {
    const underWay = new Set<Promise<unknown>>();

    function dispatch(send: () => Promise<void>) {
      const sending = Promise.resolve()
        .then(send)
        .catch((err: unknown) => root.log.warn({ err }, 'notice not pushed'))
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    }

    return {
      routes(route) {
        route(
          'setPushToken',
          ({ ctx, viewer, body, language }) => setToken(ctx, viewer.sessionId, body.token, language),
          { ignoresKey: true },
        );
      },
      on: {
        async memberNotified(ctx, { memberId, notice }) {
          if (!sender) return;
          for (const { token, language } of await devicesOf(ctx, memberId))
            ctx.afterCommit(() => dispatch(() => sender.send({ memberId, token }, notice(language))));
        },
      },
      close: async () => void (await Promise.all(underWay)),
    };
  };

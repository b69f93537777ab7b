import type { Geo } from '@marketplace/contract';
import { LRUCache } from 'lru-cache';
import { MINUTE } from './clock';
import type { Context } from './context';
import { topic } from './realtime/bus';
import type { Reason } from './refusal';

/** Who is calling. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: 'member' | 'admin';
  /** False for an applicant. */
  admitted: boolean;
  setupDone: boolean;
  /** Set up, and not suspended, held or being deleted. */
  visible: boolean;
  /** By the word filter. */
  held: boolean;
  personalisedAds: boolean;
  interests: string[];
  discoverable: boolean;
  /** Their own saved place, to measure from. */
  geo: Geo | null;
  /** The point that others measure to. */
  publicGeo: Geo | null;
}

type SessionLookUp = (ctx: Context, token: string) => Promise<Viewer | undefined>;

export const accountChanges = topic<string>('account');
export const clockMoves = topic<number>('clock');

/** Call after changing anything in a `Viewer`, or ending a session. Its sockets are checked again too. */
export const accountChanged = (ctx: Context, memberId: string) =>
  ctx.bus.publish(ctx, accountChanges, memberId);

const MAX_REMEMBERED = 50_000;
const MAX_TOKEN_LENGTH = 200;

/** Saves the session query on most requests. It trusts its memory only while it can hear of changes. */
export class Viewers {
  private readonly byToken = new LRUCache<string, { viewer: Viewer; readAt: number }>({
    max: MAX_REMEMBERED,
    ttl: MINUTE,
  });
  private readonly changedAt = new Map<string, number>();
  private forgottenAt = 0;
  private tick = 0;

  constructor(
    private readonly ctx: Context,
    private readonly lookUp: SessionLookUp,
    readonly whyEnded: (ctx: Context, token: string) => Promise<Reason | undefined>,
  ) {
    ctx.bus.subscribe(accountChanges, (memberId) => {
      if (this.changedAt.size >= MAX_REMEMBERED) this.forgetAll();
      this.changedAt.set(memberId, ++this.tick);
    });
    ctx.bus.subscribe(clockMoves, () => this.forgetAll());
    ctx.bus.onGap(() => this.forgetAll());
  }

  async identify(token: string | undefined): Promise<Viewer | undefined> {
    if (!token || token.length > MAX_TOKEN_LENGTH) return undefined;
    const known = this.ctx.bus.connected ? this.byToken.get(token) : undefined;
    if (known && known.readAt > Math.max(this.forgottenAt, this.changedAt.get(known.viewer.id) ?? 0)) {
      return known.viewer;
    }
    // Taken before the query, so that a change during it outdates the answer.
    const readAt = ++this.tick;
    const viewer = await this.lookUp(this.ctx, token);
    if (viewer) this.byToken.set(token, { viewer, readAt });
    return viewer;
  }

  private forgetAll(): void {
    this.forgottenAt = ++this.tick;
    this.changedAt.clear();
  }
}

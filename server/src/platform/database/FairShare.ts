import { setTimeout as sleep } from 'node:timers/promises';
import type { LimitFunction } from 'p-limit';
import { SECOND } from '../clock';
import { linesOf } from '../lines';
import { Refusal, refusals } from '../refusal';

const FIRST_SHARE = 2;
const SLOW_MS = 100;
/** More than any screen asks for at once. */
const LONG_LINE = 10;
const MAX_REST_MS = SECOND;
/** By then the app has given up. */
const MAX_WAIT_MS = 15 * SECOND;

/**
 * Keeps one member's requests from filling the pool. Their share grows with each quick request, up to half the
 * connections, and a slow one or a long line cuts it to one. The rest wait in the member's own line, and
 * the share starts afresh once that is empty.
 */
export class FairShare {
  private readonly lineOf: ReturnType<typeof linesOf>;
  private readonly largestShare: number;
  private readonly firstShare: number;

  constructor(poolSize: number) {
    this.largestShare = Math.floor(poolSize / 2);
    this.firstShare = Math.min(FIRST_SHARE, this.largestShare);
    this.lineOf = linesOf(this.firstShare);
  }

  run<T>(memberId: string, work: () => Promise<T>): Promise<T> {
    const [inTurn, queuedAt] = [this.lineOf(memberId), performance.now()];
    return inTurn(() => this.takeTurn(inTurn, queuedAt, work));
  }

  private async takeTurn<T>(inTurn: LimitFunction, queuedAt: number, work: () => Promise<T>): Promise<T> {
    const startedAt = performance.now();
    if (startedAt - queuedAt > MAX_WAIT_MS) throw new Refusal(refusals.unavailable);
    try {
      return await work();
    } finally {
      const tookMs = performance.now() - startedAt;
      const slow = tookMs > SLOW_MS;
      const crowding = inTurn.pendingCount >= LONG_LINE;
      const earned = slow || crowding ? 1 : Math.min(inTurn.concurrency + 1, this.largestShare);
      const share = inTurn.activeCount + inTurn.pendingCount === 1 ? this.firstShare : earned;
      if (share !== inTurn.concurrency) inTurn.concurrency = share;
      // Even one slow request after another would fill a processor, or the whole of the embedded database.
      if (slow && crowding) await sleep(Math.min(tookMs, MAX_REST_MS));
    }
  }
}

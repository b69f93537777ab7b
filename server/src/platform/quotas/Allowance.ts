import { LRUCache } from 'lru-cache';
import { DAY } from '../clock';
import type { Context } from '../context';
import { drawQuota, limitOf, quotaReached, type Quota } from './spend';

interface Drawn {
  day: number;
  left: number;
  /** The database has no more for this day. */
  exhausted?: boolean;
  drawing?: Promise<void>;
}

const DRAWS_PER_QUOTA = 100;
const MAX_REMEMBERED = 50_000;

/**
 * A quota for what is too frequent to count one by one. This process draws a hundredth of it from the database at
 * a time, so nobody passes it, and a member falls short of it by at most that much for each process or restart.
 */
export class Allowance {
  private readonly byMember = new LRUCache<string, Drawn>({ max: MAX_REMEMBERED });

  constructor(
    private readonly ctx: Context,
    private readonly quota: Quota,
  ) {}

  /** Refuses past the quota, and counts only what `make` says that it made. A member's calls keep their order. */
  async spendOn(memberId: string, make: () => Promise<boolean>): Promise<boolean> {
    const drawn = this.drawnToday(memberId);
    while (drawn.drawing || drawn.left === 0) {
      if (drawn.exhausted && !drawn.drawing) throw quotaReached(this.ctx, this.quota);
      await (drawn.drawing ??= this.draw(memberId, drawn).finally(() => (drawn.drawing = undefined)));
    }
    drawn.left--;
    let made = false;
    try {
      return (made = await make());
    } finally {
      if (!made) drawn.left++;
    }
  }

  private drawnToday(memberId: string): Drawn {
    const day = Math.floor(this.ctx.clock.now().getTime() / DAY);
    const known = this.byMember.get(memberId);
    if (known?.day === day) return known;
    const drawn = { day, left: 0 };
    this.byMember.set(memberId, drawn);
    return drawn;
  }

  private async draw(memberId: string, drawn: Drawn): Promise<void> {
    const wanted = Math.ceil(limitOf(this.ctx, this.quota) / DRAWS_PER_QUOTA);
    const granted = await drawQuota(this.ctx, memberId, this.quota, wanted);
    drawn.left += granted;
    drawn.exhausted = granted < wanted;
  }
}

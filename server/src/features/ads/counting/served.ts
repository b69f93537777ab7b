import { SECOND, type Context } from '../../../platform';
import { addFigures } from './figures';

interface Served {
  adId: string;
  day: string;
  served: number;
}

/** Gathers served slots and writes them once a second, which is the most that a crash can lose. */
class ServedTally {
  private waiting = new Map<string, Served>();
  private timer?: NodeJS.Timeout;
  private writing = Promise.resolve();

  constructor(private readonly ctx: Context) {}

  add(ads: { id: string; today: string }[]): void {
    for (const { id, today } of ads) this.keep({ adId: id, day: today, served: 1 });
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.writing = this.writing.then(() => this.write()));
  }

  private keep(row: Served): void {
    const key = row.adId + row.day;
    this.waiting.set(key, { ...row, served: row.served + (this.waiting.get(key)?.served ?? 0) });
    this.timer ??= setTimeout(() => void this.flush(), SECOND).unref();
  }

  private async write(): Promise<void> {
    const rows = [...this.waiting.values()];
    if (rows.length === 0) return;
    this.waiting = new Map();
    try {
      await addFigures(this.ctx, rows);
    } catch (err) {
      this.ctx.log.warn({ err }, 'served ads not recorded yet');
      for (const row of rows) this.keep(row);
    }
  }
}

// Every context of one server shares its bus.
const tallies = new WeakMap<Context['bus'], ServedTally>();

/** This server's tally. The first call must come with its root context. */
export function servedTally(ctx: Context): ServedTally {
  const tally = tallies.get(ctx.bus) ?? new ServedTally(ctx);
  tallies.set(ctx.bus, tally);
  return tally;
}

/** Call before reading `served`, outside a transaction. Other instances follow within a second. */
export const flushServed = async (ctx: Context) => tallies.get(ctx.bus)?.flush();

import { SECOND, type Context } from '../../../platform';
import { addFigures, type FigureChange } from './figures';
import { addDepths, addTraffic, type DepthChange, type TrafficChange } from './traffic';

interface Changes {
  served: FigureChange[];
  traffic: TrafficChange[];
  depths: DepthChange[];
}

/** While the database is away. Past this, what cannot be written is dropped: nothing here is billed. */
const MOST_KEPT = 100_000;

const nothing = (): Changes => ({ served: [], traffic: [], depths: [] });

/** Gathers served slots and traffic, and writes them once a second, which is the most that a crash can lose. */
export class Tally {
  private waiting = nothing();
  private timer?: NodeJS.Timeout;
  private writing = Promise.resolve();

  constructor(private readonly ctx: Context) {}

  add({ served = [], traffic = [], depths = [] }: Partial<Changes>): void {
    for (const change of served) this.waiting.served.push(change);
    for (const change of traffic) this.waiting.traffic.push(change);
    for (const change of depths) this.waiting.depths.push(change);
    this.timer ??= setTimeout(() => void this.flush(), SECOND).unref();
  }

  /** Call before reading what it writes, outside a transaction. Other instances follow within a second. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.writing = this.writing.then(() => this.write()));
  }

  private async write(): Promise<void> {
    const changes = this.waiting;
    const { served, traffic, depths } = changes;
    if (served.length + traffic.length === 0) return;
    this.waiting = nothing();
    try {
      await this.ctx.transaction(async (ctx) => {
        if (served.length > 0) await addFigures(ctx, served);
        await addTraffic(ctx, traffic);
        if (depths.length > 0) await addDepths(ctx, depths);
      });
    } catch (err) {
      this.ctx.log.warn({ err }, 'served ads not recorded yet');
      if (served.length + traffic.length < MOST_KEPT) this.add(changes);
    }
  }
}

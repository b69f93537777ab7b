import { SECOND } from './clock';
import type { Context } from './context';

/** Work that falls due by the clock. It must be safe on several instances at once, and catch up after downtime. */
export interface Sweep {
  name: string;
  /** Every tick unless stated. */
  everyMs?: number;
  run(ctx: Context): Promise<unknown>;
}

const TICK_MS = 15 * SECOND;

export class Sweeper {
  private readonly sweeps: Sweep[] = [];
  private readonly lastRun = new Map<Sweep, number>();
  private running = Promise.resolve();
  private timer?: NodeJS.Timeout;
  private stopped = false;

  constructor(private readonly ctx: Context) {}

  add(sweeps: Sweep[]): void {
    this.sweeps.push(...sweeps);
  }

  start(): void {
    const isDue = (sweep: Sweep) =>
      performance.now() - (this.lastRun.get(sweep) ?? -Infinity) >= (sweep.everyMs ?? 0);
    void this.run(this.sweeps.filter(isDue)).then(() => {
      if (!this.stopped) this.timer = setTimeout(() => this.start(), TICK_MS);
    });
  }

  runAll(): Promise<void> {
    return this.run(this.sweeps);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.running;
  }

  private run(sweeps: Sweep[]): Promise<void> {
    this.running = this.running.then(async () => {
      for (const sweep of sweeps) {
        if (this.stopped) return;
        try {
          await sweep.run(this.ctx);
          this.lastRun.set(sweep, performance.now());
        } catch (err) {
          this.ctx.log.error({ err, sweep: sweep.name }, 'sweep failed');
        }
      }
    });
    return this.running;
  }
}

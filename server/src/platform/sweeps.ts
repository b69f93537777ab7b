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

/** Each sweep keeps its own time, so a slow one delays no other. None overlaps itself. */
export class Sweeper {
  private readonly sweeps: Sweep[] = [];
  private readonly running = new Map<Sweep, Promise<unknown>>();
  private readonly timers = new Map<Sweep, NodeJS.Timeout>();
  private stopped = false;

  constructor(private readonly ctx: Context) {}

  add(sweeps: Sweep[]): void {
    this.sweeps.push(...sweeps);
  }

  start(): void {
    for (const sweep of this.sweeps) void this.repeat(sweep);
  }

  /** In order, so that each finds what those before it did. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps) await this.run(sweep);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const timer of this.timers.values()) clearTimeout(timer);
    await Promise.all(this.running.values());
  }

  private async repeat(sweep: Sweep): Promise<void> {
    const succeeded = await this.run(sweep);
    if (this.stopped) return;
    const pauseMs = (succeeded && sweep.everyMs) || TICK_MS;
    this.timers.set(
      sweep,
      setTimeout(() => void this.repeat(sweep), pauseMs),
    );
  }

  private run(sweep: Sweep): Promise<boolean> {
    const outcome = Promise.resolve(this.running.get(sweep))
      .then(() => this.stopped || sweep.run(this.ctx))
      .then(
        () => true,
        (err: unknown) => {
          this.ctx.log.error({ err, sweep: sweep.name }, 'sweep failed');
          return false;
        },
      );
    this.running.set(sweep, outcome);
    return outcome;
  }
}

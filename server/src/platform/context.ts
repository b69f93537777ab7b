import type { Clock } from './clock';
import type { Config } from './config';
import { isDeadlock } from './database/errors';
import type { Database, Engine } from './database/types';
import type { Lifecycle } from './lifecycle';
import type { Logger } from './log';
import type { Bus } from './realtime/bus';

export type Listeners = {
  [Name in keyof Lifecycle]?: (ctx: Context, event: Lifecycle[Name]) => Promise<void>;
};

export interface Services {
  config: Config;
  clock: Clock;
  log: Logger;
  bus: Bus;
  engine: Engine;
  listeners: Listeners[];
}

const DEADLOCK_ATTEMPTS = 3;

/** The first argument of all server logic. Inside `transaction`, use only the context that it hands you. */
export class Context {
  readonly config: Config;
  readonly clock: Clock;
  readonly log: Logger;
  readonly bus: Bus;

  constructor(
    private readonly services: Services,
    readonly db: Database,
    private readonly onCommit?: (() => void)[],
  ) {
    ({ config: this.config, clock: this.clock, log: this.log, bus: this.bus } = services);
  }

  /** Joins the transaction in progress, if any. `work` runs again if PostgreSQL ends it to break a deadlock. */
  async transaction<T>(work: (ctx: Context) => Promise<T>): Promise<T> {
    if (this.onCommit) return work(this);
    for (let attempt = 1; ; attempt++) {
      const onCommit: (() => void)[] = [];
      try {
        const result = await this.services.engine.transaction((db) =>
          work(new Context(this.services, db, onCommit)),
        );
        for (const effect of onCommit) effect();
        return result;
      } catch (error) {
        if (!isDeadlock(error) || attempt === DEADLOCK_ATTEMPTS) throw error;
      }
    }
  }

  /** Runs at once outside a transaction, and never after a rollback. */
  afterCommit(effect: () => void): void {
    if (this.onCommit) this.onCommit.push(effect);
    else effect();
  }

  /** Lets features further up act on an event, within the caller's transaction. A listener may refuse it. */
  async announce<Name extends keyof Lifecycle>(name: Name, event: Lifecycle[Name]): Promise<void> {
    for (const listeners of this.services.listeners) await listeners[name]?.(this, event);
  }
}

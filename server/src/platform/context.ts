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

/** What a transaction does when it commits. */
interface OnCommit {
  notices: string[];
  effects: (() => void)[];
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
    private readonly onCommit?: OnCommit,
  ) {
    ({ config: this.config, clock: this.clock, log: this.log, bus: this.bus } = services);
  }

  /** Joins the transaction in progress, if any. `work` runs again if PostgreSQL ends it to break a deadlock. */
  async transaction<T>(work: (ctx: Context) => Promise<T>): Promise<T> {
    if (this.onCommit) return work(this);
    for (let attempt = 1; ; attempt++) {
      const effects: OnCommit['effects'] = [];
      try {
        const result = await this.services.engine.transaction((db, notices) =>
          work(new Context(this.services, db, { notices, effects })),
        );
        for (const effect of effects) effect();
        return result;
      } catch (error) {
        if (!isDeadlock(error) || attempt === DEADLOCK_ATTEMPTS) throw error;
      }
    }
  }

  /** Runs at once outside a transaction, and never after a rollback. */
  afterCommit(effect: () => void): void {
    if (this.onCommit) this.onCommit.effects.push(effect);
    else effect();
  }

  /** Tells every process that shares the database, on the commit of this transaction or of one of its own. */
  async notify(notices: string[]): Promise<void> {
    if (this.onCommit) this.onCommit.notices.push(...notices);
    else await this.transaction((ctx) => ctx.notify(notices));
  }

  /** Lets features further up act on an event, within the caller's transaction. A listener may refuse it. */
  async announce<Name extends keyof Lifecycle>(name: Name, event: Lifecycle[Name]): Promise<void> {
    for (const listeners of this.services.listeners) await listeners[name]?.(this, event);
  }
}

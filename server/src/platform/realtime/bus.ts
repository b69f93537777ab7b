import { randomUUID } from 'node:crypto';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database, Engine } from '../database/types';
import type { Logger } from '../log';

export interface Topic<Payload> {
  /** One word. */
  name: string;
  /** Never set; it only carries the type. */
  payload?: Payload;
}

export const topic = <Payload>(name: string): Topic<Payload> => ({ name });

const CHANNEL = 'marketplace';
/** NOTIFY carries under 8,000 bytes. This many fit as base64, with room for the header. */
const CHUNK_BYTES = sql.raw('5400');

/**
 * An SQL expression that sends a JSON value to the other processes when its transaction commits. `origin` is the
 * sending bus's. A statement that includes it can announce its own outcome without a second round trip.
 *
 * Each chunk is `origin topic more salt content`. A transaction's chunks arrive together and in order, and the
 * salt keeps PostgreSQL from merging equal ones.
 */
export const tellOthers = <Payload>(
  origin: string | Placeholder,
  { name }: Topic<Payload>,
  json: SQL<Payload>,
) =>
  sql`(select count(pg_notify(${CHANNEL}, concat_ws(' ', ${origin}::text, ${name}::text,
      start + ${CHUNK_BYTES} <= length(bytes), random(), encode(substr(bytes, start, ${CHUNK_BYTES}), 'base64'))))
    from convert_to((${json})::text, 'UTF8') bytes, generate_series(1, length(bytes), ${CHUNK_BYTES}) start)`;

/** Where an event is published from: a transaction, or none. */
interface Publisher {
  db: Database;
  afterCommit(effect: () => void): void;
}

/** Carries JSON events to every server process that shares the database, this one included. */
export class Bus {
  /** False while events from other processes may be going unheard. */
  connected = true;
  /** Tells this process's own events from the others'. */
  readonly origin = randomUUID();
  private shared = false;
  private readonly subscribers = new Map<string, ((payload: unknown) => void)[]>();
  private readonly gapHandlers: (() => void)[] = [];
  private unfinished: Buffer[] = [];

  constructor(private readonly log: Logger) {}

  async connect({ listen }: Engine): Promise<void> {
    if (!listen) return;
    this.shared = true;
    await listen(CHANNEL, {
      onPayload: (chunk) => this.receive(chunk),
      onLost: () => {
        this.connected = false;
        this.unfinished = [];
      },
      onRestored: () => {
        this.connected = true;
        for (const handler of this.gapHandlers) handler();
      },
    });
  }

  subscribe<Payload>({ name }: Topic<Payload>, subscriber: (payload: Payload) => void): void {
    this.subscribers.set(name, [
      ...(this.subscribers.get(name) ?? []),
      subscriber as (payload: unknown) => void,
    ]);
  }

  /** Called when events may have been missed, so that anything remembered is read again. */
  onGap(handler: () => void): void {
    this.gapHandlers.push(handler);
  }

  /** Inside a transaction, the event is delivered when it commits, and not at all if it rolls back. */
  async publish<Payload>(ctx: Publisher, event: Topic<Payload>, payload: Payload): Promise<void> {
    if (this.shared)
      await ctx.db.execute(sql`select ${tellOthers(this.origin, event, sql`${JSON.stringify(payload)}`)}`);
    this.publishHere(ctx, event, payload);
  }

  /** To this process alone. */
  publishHere<Payload>(ctx: Publisher, event: Topic<Payload>, payload: Payload): void {
    ctx.afterCommit(() => this.deliver(event.name, payload));
  }

  private receive(chunk: string): void {
    if (chunk.startsWith(this.origin)) return;
    const [, name = '', more, , content = ''] = chunk.split(' ');
    this.unfinished.push(Buffer.from(content, 'base64'));
    if (more === 't') return;
    const json = Buffer.concat(this.unfinished.splice(0)).toString();
    this.guard(() => this.deliver(name, JSON.parse(json)));
  }

  private deliver(name: string, payload: unknown): void {
    for (const subscriber of this.subscribers.get(name) ?? []) this.guard(() => subscriber(payload));
  }

  private guard(step: () => void): void {
    try {
      step();
    } catch (err) {
      this.log.error({ err }, 'event not delivered');
    }
  }
}

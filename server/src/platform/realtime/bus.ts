import { randomBytes } from 'node:crypto';
import type { Engine } from '../database/types';
import type { Logger } from '../log';

export interface Topic<Payload> {
  name: string;
  /** Never set; it only carries the type. */
  payload?: Payload;
}

export const topic = <Payload>(name: string): Topic<Payload> => ({ name });

/** NOTIFY carries under 8,000 bytes, which leaves room for the header. */
const CHUNK_BYTES = 7900;
const ORIGIN_LENGTH = 12;
const isContinuationByte = (byte = 0) => (byte & 0xc0) === 0x80;

function splitAtCharacters(text: string): string[] {
  const bytes = Buffer.from(text);
  const chunks = [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end = Math.min(start + CHUNK_BYTES, bytes.length);
    while (isContinuationByte(bytes[end])) end--;
    chunks.push(bytes.toString('utf8', start, end));
  }
  return chunks;
}

/** Where an event is published from: a transaction, or none. */
interface Publisher {
  notify(notices: string[]): Promise<void>;
  afterCommit(effect: () => void): void;
}

/** Carries JSON events to every server process that shares the database, this one included. */
export class Bus {
  /** False while events from other processes may be going unheard. */
  connected = true;
  private shared = false;
  private readonly origin = randomBytes(ORIGIN_LENGTH / 2).toString('hex');
  private readonly subscribers = new Map<string, ((payload: unknown) => void)[]>();
  private readonly gapHandlers: (() => void)[] = [];
  private sent = 0;
  private unfinished = '';

  constructor(private readonly log: Logger) {}

  async connect({ listen }: Engine): Promise<void> {
    if (!listen) return;
    this.shared = true;
    await listen({
      onNotice: (chunk) => this.receive(chunk),
      onLost: () => {
        this.connected = false;
        this.unfinished = '';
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
    if (this.shared) await ctx.notify(this.encode(JSON.stringify([event.name, payload])));
    ctx.afterCommit(() => this.deliver(event.name, payload));
  }

  /** A chunk is marked `+` if more follow. The counter keeps PostgreSQL from merging equal ones. */
  private encode(json: string): string[] {
    return splitAtCharacters(json).map(
      (chunk, index, all) => `${this.origin}${index < all.length - 1 ? '+' : '.'}${this.sent++} ${chunk}`,
    );
  }

  private receive(chunk: string): void {
    if (chunk.startsWith(this.origin)) return;
    this.unfinished += chunk.slice(chunk.indexOf(' ') + 1);
    if (chunk[ORIGIN_LENGTH] === '+') return;
    const whole = this.unfinished;
    this.unfinished = '';
    this.guard(() => this.deliver(...(JSON.parse(whole) as [string, unknown])));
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

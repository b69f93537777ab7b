import type { Writable } from 'node:stream';
import { CLOSE_SIGNED_OUT, type Language } from '@marketplace/contract';
import type { WebSocket } from 'ws';
import { SECOND } from '../clock';
import type { Context } from '../context';
import { accountChanges, type Viewer, type Viewers } from '../viewers';
import { topic } from './bus';

export interface Delivery<Frame extends { type: string } = { type: string }> {
  /** Member ids. */
  to: string[] | 'everyone';
  frame: Frame;
}

const deliveries = topic<Delivery[]>('frames');

/** Sends frames to every socket of these members, on any instance, once the transaction commits. */
export const sendFrames = <Frame extends { type: string }>(ctx: Context, frames: Delivery<Frame>[]) =>
  ctx.bus.publish(ctx, deliveries, frames);

/** For frames that each process works out for itself, from an event that they all hear. */
export const sendFramesHere = <Frame extends { type: string }>(ctx: Context, frames: Delivery<Frame>[]) =>
  ctx.bus.publishHere(ctx, deliveries, frames);

const MAX_SOCKETS_PER_MEMBER = 20;
const MAX_UNREAD_BYTES = 2 * 1024 * 1024;
const HEARTBEAT_MS = 30 * SECOND;
const CLOSE_TRY_AGAIN = 1013;
const CLOSE_RESTARTING = 1012;
const CLOSE_GRACE_MS = 2 * SECOND;

/** As bytes, a frame is converted once for all its readers. */
const encode = (frame: object) => Buffer.from(JSON.stringify(frame));

export class Connection {
  alive = true;

  constructor(
    readonly socket: WebSocket,
    private readonly wire: Writable,
    readonly token: string,
    public viewer: Viewer,
    readonly language: Language,
  ) {}

  /** Sends to this socket alone. */
  reply<Frame extends { type: string }>(frame: Frame): void {
    this.sendText(encode(frame));
  }

  sendText(text: Buffer): void {
    // A reader this far behind is cut off; it catches up over REST when it reconnects.
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) return this.socket.terminate();
    // The frames of one tick leave in one system call, which is most of what a frame costs.
    if (this.wire.writableCorked === 0) {
      this.wire.cork();
      process.nextTick(() => this.wire.uncork());
    }
    this.socket.send(text, { binary: false });
  }

  close(code: number): void {
    this.socket.close(code);
    setTimeout(() => this.socket.terminate(), CLOSE_GRACE_MS).unref();
  }
}

/** The sockets that this process holds. */
export class Hub {
  private readonly byMember = new Map<string, Set<Connection>>();
  private readonly heartbeat = setInterval(() => this.dropSilent(), HEARTBEAT_MS).unref();

  constructor(
    ctx: Context,
    private readonly viewers: Viewers,
  ) {
    ctx.bus.subscribe(deliveries, (frames) => frames.forEach((delivery) => this.deliver(delivery)));
    ctx.bus.subscribe(accountChanges, (memberId) => {
      this.byMember.get(memberId)?.forEach((connection) => void this.recheck(connection));
    });
    ctx.bus.onGap(() => void this.resync());
  }

  add(connection: Connection): void {
    const memberId = connection.viewer.id;
    const own = this.byMember.get(memberId) ?? new Set();
    this.byMember.set(memberId, own.add(connection));
    const [oldest] = own;
    if (oldest && own.size > MAX_SOCKETS_PER_MEMBER) {
      own.delete(oldest);
      oldest.close(CLOSE_TRY_AGAIN);
    }
    connection.socket
      .on('pong', () => (connection.alive = true))
      .on('close', () => {
        if (own.delete(connection) && own.size === 0) this.byMember.delete(memberId);
      });
    // The session may have ended between the handshake's check and now.
    void this.recheck(connection);
  }

  close(): void {
    clearInterval(this.heartbeat);
    for (const connection of this.all()) connection.close(CLOSE_RESTARTING);
  }

  private all(): Connection[] {
    return [...this.byMember.values()].flatMap((own) => [...own]);
  }

  private deliver({ to, frame }: Delivery): void {
    let text: Buffer | undefined;
    for (const memberId of to === 'everyone' ? this.byMember.keys() : to) {
      this.byMember.get(memberId)?.forEach((connection) => connection.sendText((text ??= encode(frame))));
    }
  }

  private async recheck(connection: Connection): Promise<void> {
    try {
      const viewer = await this.viewers.identify(connection.token);
      if (viewer?.admitted) connection.viewer = viewer;
      else connection.close(viewer ? CLOSE_TRY_AGAIN : CLOSE_SIGNED_OUT);
    } catch {
      connection.close(CLOSE_TRY_AGAIN);
    }
  }

  private async resync(): Promise<void> {
    for (const connection of this.all()) {
      await this.recheck(connection);
      connection.reply({ type: 'resync' });
    }
  }

  private dropSilent(): void {
    for (const connection of this.all()) {
      if (!connection.alive) connection.socket.terminate();
      else connection.socket.ping();
      connection.alive = false;
    }
  }
}

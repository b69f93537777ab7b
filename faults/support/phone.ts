import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';

const MAX_ATTEMPTS = 200;
const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 10_000;

/** Behaves as the app does: an outbox, a socket that comes back, and calls retried under one key. */
export class Phone {
  outbox = new Map();
  acknowledged = new Map();
  connected = false;
  #failures = 0;
  #switchedOff = false;

  constructor(site, member, random) {
    Object.assign(this, { site, random, id: member.id, token: member.token });
  }

  connect() {
    if (this.#switchedOff) return;
    const { url } = this.random.pick(this.site.servers);
    this.socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`, {
      headers: { authorization: `Bearer ${this.token}` },
    })
      .on('error', () => undefined)
      .on('open', () => {
        [this.connected, this.#failures] = [true, 0];
        this.flush();
      })
      .on('message', (data) => {
        const { type, clientId, message } = JSON.parse(data);
        if (type === 'message' && this.outbox.delete(clientId)) this.acknowledged.set(clientId, message.id);
      })
      .on('close', () => {
        this.connected = false;
        const ceiling = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** this.#failures++);
        setTimeout(() => this.connect(), ceiling / 2 + this.random.below(ceiling / 2)).unref();
      });
  }

  say(conversationId, clientId) {
    this.outbox.set(
      clientId,
      JSON.stringify({ type: 'send', conversationId, kind: 'text', body: clientId, clientId }),
    );
    if (this.connected) this.socket.send(this.outbox.get(clientId));
  }

  flush() {
    if (this.connected) for (const frame of this.outbox.values()) this.socket.send(frame);
  }

  /** Tries either process until one answers with something other than "try again". */
  async call(name, input) {
    const headers = { 'idempotency-key': crypto.randomUUID() };
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const client = this.site.as(this.token, this.random.pick(this.site.servers));
      const answer = await client.attempt(name, { ...input, headers }).catch(() => undefined);
      if (answer && answer.status !== 503) {
        // A step whose answer was lost has already been taken, which the retry learns as a 409.
        if (answer.status >= 400 && answer.status !== 409)
          throw new Error(`${name}: ${answer.status} ${JSON.stringify(answer.body)}`);
        return answer.body;
      }
      await sleep(100 + this.random.below(300));
    }
    throw new Error(`${name} was never answered`);
  }

  switchOff() {
    this.#switchedOff = true;
    this.socket?.terminate();
  }
}

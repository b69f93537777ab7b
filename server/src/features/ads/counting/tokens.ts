import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { AD_TOKEN_LIFE_MS } from '@marketplace/contract';

export interface Slot {
  id: string;
  adId: string;
  servedAt: Date;
}

const TOKEN = /^(([\da-f-]{36})\.([\da-f-]{36})\.(\d{1,15}))\.([\w-]{43})$/;

/** A token is `slot.ad.time.signature`. The member is signed but not written, so it names nobody. */
export class SlotTokens {
  constructor(private readonly key: Buffer) {}

  issue(memberId: string, adId: string, now: Date): string {
    const claims = `${randomUUID()}.${adId}.${now.getTime()}`;
    return `${claims}.${this.sign(memberId, claims)}`;
  }

  /** Undefined for a token that is forged, expired or another member's. */
  read(memberId: string, token: string, now: Date): Slot | undefined {
    const [, claims, id, adId, servedAt, signature] = TOKEN.exec(token) ?? [];
    if (!claims || !id || !adId || !signature) return undefined;
    if (!timingSafeEqual(Buffer.from(signature), Buffer.from(this.sign(memberId, claims)))) return undefined;
    if (now.getTime() >= Number(servedAt) + AD_TOKEN_LIFE_MS) return undefined;
    return { id, adId, servedAt: new Date(Number(servedAt)) };
  }

  private sign(memberId: string, claims: string): string {
    return createHmac('sha256', this.key).update(`${memberId}.${claims}`).digest('base64url');
  }
}

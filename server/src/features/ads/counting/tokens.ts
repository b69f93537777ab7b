import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { AD_TOKEN_LIFE_MS, CATEGORIES, LISTING_TYPES } from '@marketplace/contract';
import type { View } from '../serving/targeting';

export interface Slot extends View {
  id: string;
  adId: string;
  versionId: string;
  servedAt: Date;
}

const TOKEN = /^([\w.-]+)\.([\w-]{43})$/;

/**
 * A token is `slot.ad.time.version.category.type.signature`. The member is signed but not written, so it
 * names nobody.
 */
export class SlotTokens {
  constructor(private readonly key: Buffer) {}

  issue(memberId: string, { adId, versionId, servedAt, category, listingType }: Omit<Slot, 'id'>): string {
    const claims = [randomUUID(), adId, servedAt.getTime(), versionId, category, listingType].join('.');
    return `${claims}.${this.sign(memberId, claims)}`;
  }

  /** Undefined for a token that is forged, expired or another member's. */
  read(memberId: string, token: string, now: Date): Slot | undefined {
    const [, claims, signature] = TOKEN.exec(token) ?? [];
    if (!claims || !signature) return undefined;
    if (!timingSafeEqual(Buffer.from(signature), Buffer.from(this.sign(memberId, claims)))) return undefined;
    // A token from before ads had versions ends after its time. Such an ad's first version has the ad's id.
    const [id = '', adId = '', servedAt, versionId = adId, category, listingType] = claims.split('.');
    if (now.getTime() >= Number(servedAt) + AD_TOKEN_LIFE_MS) return undefined;
    return {
      id,
      adId,
      versionId,
      servedAt: new Date(Number(servedAt)),
      category: CATEGORIES.find((each) => each === category),
      listingType: LISTING_TYPES.find((each) => each === listingType),
    };
  }

  private sign(memberId: string, claims: string): string {
    return createHmac('sha256', this.key).update(`${memberId}.${claims}`).digest('base64url');
  }
}

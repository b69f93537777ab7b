import { LRUCache } from 'lru-cache';
import { MINUTE } from '../clock';

/** A large frame takes longer to read, so it counts as several. */
const BYTES_PER_COUNT = 4096;
const MAX_REMEMBERED = 50_000;

/** Counts each member's frames by the minute, over all their sockets on this process. */
export class FrameCounter {
  private readonly byMember = new LRUCache<string, { count: number }>({ max: MAX_REMEMBERED, ttl: MINUTE });

  /** Gives the count so far, with this frame. */
  add(memberId: string, bytes: number): number {
    let minute = this.byMember.get(memberId);
    if (!minute) this.byMember.set(memberId, (minute = { count: 0 }));
    return (minute.count += 1 + Math.floor(bytes / BYTES_PER_COUNT));
  }
}

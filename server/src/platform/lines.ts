import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

/** Far more than can be at work at one moment, so a line that is forgotten is an empty one. */
const MAX_REMEMBERED = 10_000;

/** Gives each member a line of their own, so that their work waits only behind their own. */
export function linesOf(atOnce: number): (memberId: string) => LimitFunction {
  const byMember = new LRUCache({ max: MAX_REMEMBERED, memoMethod: (_: string) => pLimit(atOnce) });
  return (memberId) => byMember.memo(memberId);
}

import { adDay, memberDailyLimit } from '@marketplace/contract';
import { fits } from './mix';

/**
 * The most views that any server could have delivered, knowing every visit beforehand: the maximum flow from
 * visits, through each member's, each day's and each booking's cap. It shares no code with the planner.
 */
export function bestInHindsight(bookings, visits) {
  const room = new Map();
  function link(from, to, capacity) {
    for (const node of [from, to]) if (!room.has(node)) room.set(node, new Map());
    room.get(from).set(to, capacity);
    room.get(to).set(from, 0);
  }
  for (const [index, visit] of visits.entries()) {
    link(`visit ${index}`, 'end', visit.seen);
    for (const [number, ad] of bookings.entries()) {
      if (!fits(ad, visit)) continue;
      const day = `${number} ${adDay(new Date(visit.at), ad.timeZone)}`;
      link('start', number, ad.totalCap);
      link(number, day, ad.dailyCap ?? Infinity);
      link(day, `${day} ${visit.member.number}`, memberDailyLimit(ad));
      link(`${day} ${visit.member.number}`, `visit ${index}`, Infinity);
    }
  }

  // Dinic's algorithm, one view at a time.
  for (let total = 0; ;) {
    const depth = new Map([['start', 0]]);
    for (const [node, steps] of depth) {
      for (const [next, left] of room.get(node) ?? [])
        if (left > 0 && !depth.has(next)) depth.set(next, steps + 1);
    }
    if (!depth.has('end')) return total;
    const push = (node) => {
      if (node === 'end') return true;
      for (const [next, left] of room.get(node)) {
        if (left === 0 || depth.get(next) !== depth.get(node) + 1 || !push(next)) continue;
        room.get(node).set(next, left - 1);
        room.get(next).set(node, room.get(next).get(node) + 1);
        return true;
      }
      depth.delete(node);
      return false;
    };
    while (push('start')) total++;
  }
}

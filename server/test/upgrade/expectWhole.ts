import { expect } from 'vitest';
import { recorded } from './recording';
import { fingerprint } from './story';

/**
 * What today's server says differently on purpose: `[path, fields left out of the comparison]`.
 * New fields need no row. Add one only for a change that users gain from, with its reason.
 */
const CHANGED_ON_PURPOSE = [
  // Measured to a coarser point. upgrade.test.ts checks which.
  [/people|listings/, 'distanceKm'],
  // A member hidden from Discover has left it. upgrade.test.ts checks the rest.
  [/leaderboard/, 'items'],
  // A suspended partner keeps their name. upgrade.test.ts checks the names.
  [/conversations/, 'displayName'],
];

function withoutChanges(path, body) {
  const changed = CHANGED_ON_PURPOSE.flatMap(([where, ...fields]) => (where.test(path) ? fields : []));
  return JSON.parse(JSON.stringify(body), (key, value) => (changed.includes(key) ? undefined : value));
}

/** Asks all that the release was asked, with the sessions that it issued, and expects all that it answered. */
export async function expectWhole(server) {
  for (const { as, path, status, body } of recorded.answers) {
    const answer = await server.as(recorded.members[as].token).request(path);
    expect
      .soft({ status: answer.status, body: fingerprint(answer.body) }, `${path} as ${as}`)
      .toMatchObject(body ? { status, body: withoutChanges(path, body) } : { status });
  }

  const entries = await server.sql('select to_json(entry) as entry from ledger_entries entry order by id');
  const moments = ({ at, sent_at, ...entry }) => ({ ...entry, at: Date.parse(at), sent: Boolean(sent_at) });
  expect(entries.map(({ entry }) => moments(entry))).toMatchObject(recorded.ledger.map(moments));
}

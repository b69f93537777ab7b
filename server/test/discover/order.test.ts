import { expect, test } from 'vitest';
import { useServer } from '../support';

const server = useServer();

test('blank profiles come after all others, on any page size', async () => {
  const profiles = {
    Potter: { profession: 'Potter' },
    Blank: {},
    Writer: { bio: 'Hello' },
    'Town only': { city: 'Madrid' },
    Hiker: { interests: ['Hiking'] },
    Newest: {},
  };
  for (const [name, profile] of Object.entries(profiles)) await server.member(name, profile);
  const viewer = await server.member();
  for (const limit of [1, 2, 4, 20]) {
    const names = [];
    let cursor;
    do {
      const page = await viewer.call('listPeople', { query: { limit, cursor } });
      names.push(...page.items.map(({ displayName }) => displayName));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(names).toEqual(['Hiker', 'Writer', 'Potter', 'Newest', 'Town only', 'Blank']);
  }
});

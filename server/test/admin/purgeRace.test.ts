import { expect, test } from 'vitest';
import { useServer } from '../support';
import { list, report } from './support';

const server = useServer();

test('a purge, saves and a removal that share words all succeed at once, and the counts stay true', async () => {
  const admin = await server.admin();
  for (let round = 0; round < 4; round++) {
    const [leaver, stayer] = [await server.member('Quillon Leaver'), await server.member('Stayer')];
    await list(leaver, 'Quillon stool');
    const [kept, removed] = [await list(stayer, 'Stool'), await list(stayer, 'Quillon bench')];
    await report(leaver, 'listing', removed);
    const { id } = await report(admin, 'listing', removed);
    await admin.call('requestDeletionFor', { params: { id: leaver.id } });
    await Promise.all([
      admin.call('purgeMemberNow', { params: { id: leaver.id } }),
      admin.call('resolveReport', { params: { id }, body: { outcome: 'removeListing' } }),
      stayer.call('updateMe', { body: { displayName: 'Quillon Stayer' } }),
      stayer.call('updateListing', { params: { id: kept.id }, body: { title: 'Quillon stool' } }),
    ]);
  }
  expect(
    await server.sql(`select scope, uses from search_words where word = 'quillon' order by scope`),
  ).toEqual([
    { scope: 'listings', uses: 4 },
    { scope: 'members', uses: 4 },
  ]);
});

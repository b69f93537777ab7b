import { orNotFound, singlePage, type Route } from '../../platform';
import { blockMember, listBlocked, unblockMember } from './blocks';
import { findCity } from './cities/gazetteer';
import { citiesAround } from './cities/nearest';
import { lookUpCities } from './cities/search';
import { readCommunity } from './community/settings';
import { exportMember } from './export';
import { copyGooglePhoto } from './googlePhoto';
import { readMe } from './members';
import { savePreferences, saveProfile } from './profile';
import { accountRefusals } from './refusals';
import { suggestTags } from './tags';

export function profileRoutes(route: Route): void {
  route('getMe', ({ ctx, viewer }) => readMe(ctx, viewer.id));
  route('updateMe', ({ ctx, viewer, body }) => saveProfile(ctx, viewer.id, body));
  route('updatePreferences', async ({ ctx, viewer, body }) => {
    await savePreferences(ctx, viewer.id, body);
    return readMe(ctx, viewer.id);
  });
  route('copyGooglePhoto', ({ ctx, viewer }) => copyGooglePhoto(ctx, viewer.id), {
    perMinute: 10,
    ignoresKey: true,
  });
  route(
    'exportMyData',
    async ({ ctx, viewer, reply }) => {
      const archive = await exportMember(ctx, viewer.id);
      void reply.header('content-disposition', 'attachment; filename="my-data.zip"');
      return archive;
    },
    { perMinute: 5 },
  );

  route('searchCities', async ({ ctx, query, language }) => {
    const { items, names } = lookUpCities(query.q, language, (await readCommunity(ctx)).homeTown?.id);
    return { ...singlePage(items), names };
  });
  route('findNearestCity', async ({ near, language }) => {
    const position = orNotFound(near, accountRefusals.positionMissing);
    const [nearest, ...neighbours] = await citiesAround(position, language);
    return { ...orNotFound(nearest, accountRefusals.noCityNearby), neighbours };
  });
  route('getCity', ({ params, language }) => orNotFound(findCity(params.cityId, language)));
  route('suggestTags', async ({ ctx, params, query, language }) =>
    singlePage(await suggestTags(ctx, params.kind, query.q ?? '', language)),
  );

  route('listBlocked', ({ ctx, viewer, query }) => listBlocked(ctx, viewer.id, query));
  route('blockMember', ({ ctx, viewer, params }) => blockMember(ctx, viewer.id, params.memberId));
  route('unblockMember', ({ ctx, viewer, params }) => unblockMember(ctx, viewer.id, params.memberId));
}

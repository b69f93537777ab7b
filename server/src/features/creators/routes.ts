import type { Route } from '../../platform';
import { joinProgramme, listParticipants, readEarnings, setCreatorRecord } from './participations';
import {
  createProgramme,
  listProgrammes,
  listPublished,
  readProgramme,
  readPublished,
  updateProgramme,
} from './programmes';

export function routes(route: Route) {
  route('listProgrammes', ({ ctx, viewer, query }) => listPublished(ctx, viewer, query));
  route('getProgramme', ({ ctx, viewer, params }) => readPublished(ctx, viewer, params.id));
  route('joinProgramme', async ({ ctx, viewer, params }) => {
    await joinProgramme(ctx, viewer.id, params.id);
    return readPublished(ctx, viewer, params.id);
  });
  route('getCreatorEarnings', ({ ctx, viewer }) => readEarnings(ctx, viewer.id));

  route('listAdminProgrammes', ({ ctx, query }) => listProgrammes(ctx, query));
  route('getAdminProgramme', ({ ctx, params }) => readProgramme(ctx, params.id));
  route('createProgramme', ({ ctx, body }) => createProgramme(ctx, body));
  route('updateProgramme', ({ ctx, params, body }) => updateProgramme(ctx, params.id, body));
  route('editProgramme', ({ ctx, params, body }) => updateProgramme(ctx, params.id, body));
  route('listProgrammeParticipants', ({ ctx, params, query }) => listParticipants(ctx, params.id, query));
  route('setCreatorRecord', ({ ctx, params, body }) =>
    setCreatorRecord(ctx, params.memberId, params.id, body),
  );
}

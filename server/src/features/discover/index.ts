import type { Feature } from '../../platform';
import { listPeople, readPerson } from './people';

export const discover: Feature = () => ({
  routes(route) {
    route('listPeople', ({ ctx, viewer, query, near }) => listPeople(ctx, viewer.id, query, near));
    route('getPerson', ({ ctx, viewer, params, near }) => readPerson(ctx, viewer, params.id, near));
  },
});

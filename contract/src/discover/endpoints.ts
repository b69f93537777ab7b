import { z } from 'zod';
import { businessDetails, memberSummary } from '../accounts';
import { endpoint, idParams, instant, pageQuery, radiusKm, searchedPageOf, searchText } from '../core';

/** A member as Discover lists them. Of their place, others learn only the city and a rounded distance. */
const personCard = memberSummary.extend({
  profession: z.string(),
  interests: z.array(z.string()),
  city: z.string(),
  cityId: z.number().nullable(),
  points: z.number(),
  distanceKm: z.number().nullable(),
});
export type PersonCard = z.output<typeof personCard>;

const person = personCard.extend({
  bio: z.string(),
  business: businessDetails.nullable(),
  completedSales: z.number(),
  createdAt: instant,
});
export type Person = z.output<typeof person>;

const peopleQuery = pageQuery.extend({
  q: searchText.optional(),
  profession: searchText.optional(),
  interest: searchText.optional(),
  km: radiusKm.optional(),
});
export type PeopleQuery = z.output<typeof peopleQuery>;

export const discoverEndpoints = {
  listPeople: endpoint({
    method: 'GET',
    path: '/people',
    summary: 'Other members who are in Discover, newest first, with blank profiles last',
    reads: ['members', 'points'],
    query: peopleQuery,
    response: searchedPageOf(personCard),
  }),
  getPerson: endpoint({
    method: 'GET',
    path: '/people/:id',
    summary: "A member's public profile, whether or not they are in Discover",
    reads: ['members', 'points'],
    params: idParams,
    response: person,
  }),
};

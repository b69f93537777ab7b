import { z } from 'zod';
import { endpoint, id, idParams, instant, pageOf, pageQuery, photo, searchText, typedText } from '../core';
import { me, memberSummary, profileUpdate } from './profile';

export const city = z.object({
  id: z.number(),
  name: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type City = z.output<typeof city>;

const citySearch = pageOf(city).extend({
  /** What the text names as it stands. Only `town`, which is then the first item, gets a place when it is saved. */
  names: z.enum(['town', 'several', 'area', 'nothing']),
});
export type CitySearch = z.output<typeof citySearch>;

export const device = z.object({
  id,
  name: z.string(),
  current: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant,
});
export type Device = z.output<typeof device>;

const memberIdParams = z.object({ memberId: id });

export const accountEndpoints = {
  createNonce: endpoint({
    method: 'POST',
    path: '/auth/nonce',
    summary: 'A single-use value for the Google ID token to carry',
    changes: [],
    access: 'public',
    response: z.object({ nonce: z.string(), expiresInSeconds: z.number() }),
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/google',
    summary: 'Exchange a Google ID token for a session',
    changes: [],
    access: 'public',
    body: z.object({ idToken: z.string().min(1).max(8192), deviceName: typedText({ max: 60 }).optional() }),
    response: z.object({ token: z.string(), user: me }),
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'account',
    changes: [],
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member',
    access: 'account',
    reads: ['members', 'points'],
    response: me,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change profile fields; the first saved name finishes setup',
    access: 'account',
    changes: ['members', 'points'],
    body: profileUpdate,
    response: me,
  }),
  updatePreferences: endpoint({
    method: 'PATCH',
    path: '/me/preferences',
    summary: 'Change the preferences that the server must obey',
    changes: ['members'],
    body: z.strictObject({ personalisedAds: z.boolean() }),
    response: me,
  }),
  copyGooglePhoto: endpoint({
    method: 'POST',
    path: '/me/google-photo',
    access: 'account',
    summary: "Copy the member's Google picture to this server, as an upload of theirs",
    changes: [],
    response: photo,
  }),
  listDevices: endpoint({
    method: 'GET',
    path: '/me/devices',
    summary: 'Where the member is signed in',
    reads: ['devices'],
    response: pageOf(device),
  }),
  signOutDevice: endpoint({
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'End one session and close its socket',
    changes: ['devices'],
    params: idParams,
  }),
  searchCities: endpoint({
    method: 'GET',
    path: '/cities',
    access: 'account',
    summary:
      'Towns for `q`, best first: a name in any script, with or without its region, country and postcode',
    reads: [],
    query: z.object({ q: searchText.default('') }),
    response: citySearch,
  }),
  findNearestCity: endpoint({
    method: 'GET',
    path: '/cities/nearest',
    access: 'account',
    summary: 'The town at the X-Near header and its neighbours, all in the country that the position is in',
    reads: [],
    response: city.extend({ neighbours: z.array(city) }),
  }),
  getCity: endpoint({
    method: 'GET',
    path: '/cities/:cityId',
    access: 'account',
    summary: 'One town, with its region and country',
    reads: [],
    params: z.object({ cityId: z.coerce.number<number>().int().positive() }),
    response: city,
  }),
  suggestTags: endpoint({
    method: 'GET',
    path: '/suggestions/:kind',
    access: 'account',
    summary: 'Professions or interests, from the starter list and from what several members use',
    reads: [],
    params: z.object({ kind: z.enum(['professions', 'interests']) }),
    query: z.object({ q: searchText.optional() }),
    response: pageOf(z.string()),
  }),
  listBlocked: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'Members whom the signed-in member has blocked',
    reads: ['blocks', 'members'],
    query: pageQuery,
    response: pageOf(memberSummary),
  }),
  blockMember: endpoint({
    method: 'PUT',
    path: '/blocks/:memberId',
    summary: 'Block a member',
    changes: ['blocks', 'members'],
    params: memberIdParams,
  }),
  unblockMember: endpoint({
    method: 'DELETE',
    path: '/blocks/:memberId',
    summary: 'Lift a block',
    changes: ['blocks', 'members'],
    params: memberIdParams,
  }),
};

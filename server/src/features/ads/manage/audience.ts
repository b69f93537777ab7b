import type { AdFields } from '@marketplace/contract';
import { and, between } from 'drizzle-orm';
import type { Context } from '../../../platform';
import { users } from '../../accounts';
import { fitsMember, MIN_KM_PER_DEGREE_OF_LATITUDE } from '../serving/targeting';
import { placeColumns } from './editing';
import { isTargetable, sampleMembers } from './obstacles';

const SAMPLE_SIZE = 2000;

type Audience = Partial<Pick<AdFields, 'interests' | 'cityId' | 'radiusKm'>>;

/** Members whose saved place and interests fit, among those who allow ads to use them. */
export async function estimateAudience(ctx: Context, { interests = [], cityId, radiusKm }: Audience) {
  const allMembers = await ctx.db.$count(users, and(users.visible));
  const { lat, lng } = placeColumns(radiusKm && cityId);
  if (lat === null && interests.length === 0) return { members: allMembers, allMembers, exact: true };

  const targeting = { categories: [], listingTypes: [], interests, lat, lng, radiusKm: radiusKm ?? null };
  const degrees = (radiusKm ?? 0) / MIN_KM_PER_DEGREE_OF_LATITUDE;
  const candidate = and(
    isTargetable,
    lat === null ? undefined : between(users.lat, lat - degrees, lat + degrees),
  );
  const sample = await sampleMembers(ctx, SAMPLE_SIZE, candidate);
  const fitting = sample.filter((member) => fitsMember(targeting, member)).length;

  const candidates = sample.length < SAMPLE_SIZE ? sample.length : await ctx.db.$count(users, candidate);
  const exact = candidates === sample.length;
  return { members: exact ? fitting : Math.round((fitting / sample.length) * candidates), allMembers, exact };
}

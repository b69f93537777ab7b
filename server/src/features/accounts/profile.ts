import {
  imitatedBadge,
  imitatesBadge,
  missingProfileSteps,
  type Me,
  type ProfileUpdate,
} from '@marketplace/contract';
import { eq, or } from 'drizzle-orm';
import {
  accountChanged,
  attachPhotos,
  invalidField,
  recountWords,
  Refusal,
  refusals,
  releasePhotos,
  refuseClash,
  type Context,
} from '../../platform';
import { changeMember, lockMember } from './changes';
import { readCommunity } from './community/settings';
import { readMe } from './members';
import { forgetInvitesOf } from './joining/invites';
import { resolvePlace } from './place';
import { wordsOfProfile } from './search';
import { endSessionsOf } from './sessions';
import { blocks, users, type User } from './tables';
import { recountTags } from './tags';

const EMPTIED = {
  googleSub: null,
  displayName: '',
  photoId: null,
  bio: '',
  profession: '',
  interests: [],
  city: '',
  cityId: null,
  lat: null,
  lng: null,
  deviceLat: null,
  deviceLng: null,
  isBusiness: false,
  website: '',
  phone: '',
  openingHours: '',
  verified: false,
  applicationNote: '',
  refusalReason: '',
  suspensionReason: '',
  inviteId: null,
  role: 'member',
  creatorEligible: false,
  words: '',
  suggestedName: null,
  suggestedPhotoUrl: null,
} satisfies Partial<User>;

async function swapPhoto(ctx: Context, member: User, photoId: string | null) {
  if (photoId === member.photoId) return;
  if (photoId) await attachPhotos(ctx, { ownerId: member.id, ids: [photoId], field: 'photoId' });
  if (member.photoId) await releasePhotos(ctx, [member.photoId]);
}

/** Until there is an admin there is none to imitate, and the operator may call themselves one. */
async function refuseImitatedBadge(ctx: Context, member: User, name: string) {
  if (member.role === 'admin' || !imitatesBadge(name)) return;
  if (await ctx.db.$count(users, eq(users.role, 'admin'))) throw invalidField('displayName', imitatedBadge);
}

/** Changes the given fields and leaves the others. */
export function saveProfile(outer: Context, memberId: string, update: ProfileUpdate): Promise<Me> {
  const { ifUnchanged, city, cityId, geo, ...fields } = update;
  return outer.transaction(async (ctx) => {
    const before = await lockMember(ctx, memberId);
    if (before.purgedAt) throw new Refusal(refusals.signedOut);
    await refuseClash(ifUnchanged, () => readMe(ctx, memberId));

    const home = city && !cityId ? (await readCommunity(ctx)).homeTown : null;
    const place = resolvePlace(before, update, fields.discoverable ?? before.discoverable, home?.id);
    const after = { ...before, ...fields, ...place };
    const renamed = after.displayName !== before.displayName;
    if (renamed) await refuseImitatedBadge(ctx, before, after.displayName);
    const words = wordsOfProfile(after);

    await swapPhoto(ctx, before, after.photoId);
    await ctx.db
      .update(users)
      .set({ ...fields, ...place, verified: before.verified && !renamed, words })
      .where(eq(users.id, memberId));

    if (after.lat !== before.lat || after.lng !== before.lng)
      await ctx.announce('membersMoved', { memberIds: [memberId] });
    await ctx.announce('profileSaved', { memberId, complete: missingProfileSteps(after).length === 0 });
    await accountChanged(ctx, memberId);
    const me = await readMe(ctx, memberId);
    // Last, since everyone who saves a popular tag waits on its row until this commits.
    await recountTags(ctx, before, after);
    await recountWords(ctx, 'members', [before], [{ words }]);
    return me;
  });
}

export const savePreferences = (outer: Context, memberId: string, changes: Pick<User, 'personalisedAds'>) =>
  outer.transaction(async (ctx) => changeMember(ctx, await lockMember(ctx, memberId), changes));

/** Leaves an empty row that nobody can sign in to. */
export async function purgeAccount(ctx: Context, { memberId }: { memberId: string }): Promise<void> {
  const before = await lockMember(ctx, memberId);
  await ctx.db
    .update(users)
    .set({ ...EMPTIED, purgedAt: before.purgedAt ?? ctx.clock.now() })
    .where(eq(users.id, memberId));
  await ctx.db.delete(blocks).where(or(eq(blocks.blockerId, memberId), eq(blocks.blockedId, memberId)));
  await ctx.db.update(users).set({ refusalReason: '' }).where(eq(users.refusedBy, memberId));
  await ctx.db.update(users).set({ suspensionReason: '' }).where(eq(users.suspendedBy, memberId));
  await forgetInvitesOf(ctx, memberId);
  await endSessionsOf(ctx, memberId);
  await recountTags(ctx, before, EMPTIED);
  await recountWords(ctx, 'members', [before], []);
}

import { MAX_OPEN_AD_REQUESTS, type NewAdRequest } from '@marketplace/contract';
import { and, eq } from 'drizzle-orm';
import {
  attachPhotos,
  invalidField,
  keepPhotos,
  reason,
  Refusal,
  releasePhotos,
  singleRow,
  type AdminReason,
  type Context,
} from '../../../platform';
import { lockUnpurged } from '../../accounts';
import { listings } from '../../market';
import { createAd, lockAd, setAdState } from '../manage/editing';
import { adRequests, type AdRequestRow } from '../tables';
import { deleteDraft, deleteRequest } from './erasing';
import { findRequest, isWaiting, ownRequest, readRequest } from './reading';

const tooManyWaiting = reason(409, 'too_many_ad_requests', {
  en: `${MAX_OPEN_AD_REQUESTS} of your banners are waiting for an answer. Withdraw one, or wait for an admin`,
  es: `Ya tienes ${MAX_OPEN_AD_REQUESTS} anuncios esperando respuesta. Retira uno o espera a un administrador`,
});

const alreadyAnswered = reason(409, 'ad_request_answered', {
  en: 'An admin has already answered this request',
  es: 'Un administrador ya respondió a esta solicitud',
});

const notOnSale = {
  en: 'Choose one of your listings that is in Market now',
  es: 'Elige una de tus publicaciones que esté ahora en el Mercado',
};

async function linkFor(ctx: Context, memberId: string, listingId: string | null | undefined) {
  if (!listingId) return `/people/${memberId}`;
  const isTheirs = and(eq(listings.id, listingId), eq(listings.ownerId, memberId));
  if (!(await ctx.db.$count(listings, and(isTheirs, eq(listings.status, 'active')))))
    throw invalidField('listingId', notOnSale);
  return `/listing/${listingId}`;
}

export function requestAd(outer: Context, memberId: string, { listingId, note, ...banner }: NewAdRequest) {
  return outer.transaction(async (ctx) => {
    const { demo } = await lockUnpurged(ctx, memberId);
    const waiting = await ctx.db.$count(adRequests, and(eq(adRequests.memberId, memberId), isWaiting(ctx)));
    if (waiting >= MAX_OPEN_AD_REQUESTS) throw new Refusal(tooManyWaiting);
    const link = await linkFor(ctx, memberId, listingId);

    // While the picture is in use, the ad gets a copy, and the member's own stays theirs to see and export.
    const ids = [banner.photoId];
    const { placeholder } = singleRow(await attachPhotos(ctx, { ownerId: memberId, ids, field: 'photoId' }));
    const ad = await createAd(ctx, { ...banner, link, state: 'draft' }, { proposerId: memberId, demo });
    const request = singleRow(
      await ctx.db
        .insert(adRequests)
        .values({ ...banner, placeholder, note, memberId, adId: ad.id, createdAt: ctx.clock.now() })
        .returning(),
    );
    await keepPhotos(ctx, { keeperId: request.id, ids, readerIds: [memberId] });
    await releasePhotos(ctx, ids);
    return readRequest(ctx, memberId, request.id);
  });
}

/** The ad's lock lets only one of publishing, declining and withdrawing happen. */
async function lockUnanswered(ctx: Context, { adId }: AdRequestRow): Promise<void> {
  if ((await lockAd(ctx, adId)).state !== 'draft') throw new Refusal(alreadyAnswered);
}

export function withdrawRequest(outer: Context, memberId: string, id: string) {
  return outer.transaction(async (ctx) => {
    const request = await findRequest(ctx, ownRequest(memberId, id));
    await lockUnanswered(ctx, request);
    await deleteRequest(ctx, id);
    await deleteDraft(ctx, request.adId);
  });
}

/** Call inside a transaction. */
export async function declineRequest(
  ctx: Context,
  id: string,
  { reason, adminId }: AdminReason,
): Promise<void> {
  const request = await findRequest(ctx, eq(adRequests.id, id));
  await lockUnanswered(ctx, request);
  await ctx.db
    .update(adRequests)
    .set({ declineReason: reason, declinedBy: adminId })
    .where(eq(adRequests.id, id));
  await setAdState(ctx, request.adId, 'archived');
}

import { fold } from '@marketplace/contract';
import { and, eq } from 'drizzle-orm';
import { photos, releasePhotos, removePhotos, stopKeepingPhotos, type Context } from '../../../platform';
import { forgetAdvertiserReach } from '../counting/reach';
import { setAdState } from '../manage/editing';
import { hasOtherAds, revokeReportLink } from '../shops/links';
import { adCampaigns, adRequests, adVersions, type AdCampaignRow } from '../tables';

const NO_PHOTO = '00000000-0000-0000-0000-000000000000';
const NO_NAME = '—';

async function erasePictures(ctx: Context, adId: string): Promise<void> {
  for (const { photoId } of await ctx.db.select().from(adVersions).where(eq(adVersions.adId, adId))) {
    await releasePhotos(ctx, [photoId]);
    await removePhotos(ctx, and(eq(photos.id, photoId), eq(photos.uses, 0)));
  }
}

export async function deleteRequest(ctx: Context, id: string): Promise<void> {
  await stopKeepingPhotos(ctx, id);
  await ctx.db.delete(adRequests).where(eq(adRequests.id, id));
}

export async function deleteDraft(ctx: Context, adId: string): Promise<void> {
  await erasePictures(ctx, adId);
  await ctx.db.delete(adVersions).where(eq(adVersions.adId, adId));
  await ctx.db.delete(adCampaigns).where(eq(adCampaigns.id, adId));
}

/** Its figures and price stay, for the operator's books. */
async function blankAd(ctx: Context, ad: AdCampaignRow): Promise<void> {
  await setAdState(ctx, ad.id, 'archived');
  await erasePictures(ctx, ad.id);
  await ctx.db
    .update(adVersions)
    .set({ text: '', altText: '', placeholder: '', colour: null, button: null, photoId: NO_PHOTO })
    .where(eq(adVersions.adId, ad.id));
  if (!(await hasOtherAds(ctx, ad.advertiserKey, ad.id))) {
    await revokeReportLink(ctx, ad.advertiserKey);
    await forgetAdvertiserReach(ctx, ad.advertiserKey);
  }
  await ctx.db
    .update(adCampaigns)
    .set({ advertiser: NO_NAME, advertiserKey: fold(NO_NAME), searchText: '', proposerId: null })
    .where(eq(adCampaigns.id, ad.id));
}

export async function eraseProposals(ctx: Context, memberId: string): Promise<void> {
  const ads = await ctx.db
    .select()
    .from(adCampaigns)
    .where(eq(adCampaigns.proposerId, memberId))
    .orderBy(adCampaigns.id)
    .for('no key update');
  for (const { id } of await ctx.db.select().from(adRequests).where(eq(adRequests.memberId, memberId)))
    await deleteRequest(ctx, id);
  await ctx.db.update(adRequests).set({ declineReason: '' }).where(eq(adRequests.declinedBy, memberId));
  for (const ad of ads) await (ad.state === 'draft' ? deleteDraft(ctx, ad.id) : blankAd(ctx, ad));
}

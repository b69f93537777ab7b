import { AD_TOKEN_LIFE_MS, type AdCreative, type AdFields, type AdLook } from '@marketplace/contract';
import { and, eq, inArray, isNull, lt, notExists } from 'drizzle-orm';
import {
  adoptPhoto,
  HOUR,
  invalidField,
  photos,
  photoUrl,
  releasePhotos,
  singleRow,
  type Context,
  type Sweep,
} from '../../../platform';
import { adVersionDays, adVersions, type AdCampaignRow, type AdVersionRow } from '../tables';
import { fieldFaults } from './refusals';

export type WantedVersion = AdFields['otherVersions'][number];

const SHOWN = ['text', 'altText', 'photoId', 'colour', 'button', 'link'] as const;

export const isCurrent = isNull(adVersions.retiredAt);

export const currentVersions = (ctx: Context, adId: string) =>
  ctx.db
    .select()
    .from(adVersions)
    .where(and(eq(adVersions.adId, adId), isCurrent))
    .orderBy(adVersions.position);

/** A logo is drawn small, so the thumbnail serves and loads sooner. */
export function lookOf(
  version: AdCreative & { placeholder: string },
  size: 'full' | 'banner' = 'full',
): AdLook {
  const { text, altText, photoId, placeholder, colour, button } = version;
  return {
    text,
    altText,
    placeholder,
    colour,
    button,
    imageUrl: photoUrl(photoId, colour ? 'thumb' : size),
  };
}

/** Makes these the ad's current versions. One that looks and leads as before keeps its figures. */
export async function saveVersions(
  ctx: Context,
  ad: Pick<AdCampaignRow, 'id' | 'advertiser' | 'link'>,
  wanted: WantedVersion[],
  adminId?: string,
): Promise<void> {
  const now = ctx.clock.now();
  const replaced = new Set<AdVersionRow>(await currentVersions(ctx, ad.id));
  for (const [position, version] of wanted.entries()) {
    const { text, photoId, altText = ad.advertiser, colour = null, button = null } = version;
    const shown = { text, photoId, altText, colour, button, link: ad.link };
    const same = [...replaced].find((old) => SHOWN.every((field) => old[field] === shown[field]));
    if (same) {
      replaced.delete(same);
      await ctx.db.update(adVersions).set({ position }).where(eq(adVersions.id, same.id));
      continue;
    }
    const heldId = await adoptPhoto(ctx, photoId, adminId);
    if (!heldId)
      throw invalidField(
        position === 0 ? 'photoId' : `otherVersions.${position - 1}.photoId`,
        fieldFaults.unknownPhoto,
      );
    const { placeholder } = singleRow(
      await ctx.db.select({ placeholder: photos.placeholder }).from(photos).where(eq(photos.id, heldId)),
    );
    await ctx.db
      .insert(adVersions)
      .values({ ...shown, photoId: heldId, placeholder, adId: ad.id, position, createdAt: now });
  }
  const replacedIds = [...replaced].map(({ id }) => id);
  await ctx.db.update(adVersions).set({ retiredAt: now }).where(inArray(adVersions.id, replacedIds));
}

/** A replaced version that nobody saw is kept only while a late view of it could still arrive. */
export const forgetUnseenVersions: Sweep = {
  name: 'forget unseen ad versions',
  everyMs: HOUR,
  run: (outer) =>
    outer.transaction(async (ctx) => {
      const seen = ctx.db.select().from(adVersionDays).where(eq(adVersionDays.versionId, adVersions.id));
      const gone = await ctx.db
        .delete(adVersions)
        .where(and(lt(adVersions.retiredAt, ctx.clock.after(-AD_TOKEN_LIFE_MS - HOUR)), notExists(seen)))
        .returning();
      // One at a time, since two versions can each hold the same photo.
      for (const { photoId } of gone) await releasePhotos(ctx, [photoId]);
    }),
};

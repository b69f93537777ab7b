import {
  AD_NEXT_STATES,
  adConflicts,
  currentZoneName,
  fold,
  readAdLink,
  type AdState,
  type AdUpdate,
  type NewAd,
} from '@marketplace/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { orNotFound, invalidField, singleRow, Refusal, refuseClash, type Context } from '../../../platform';
import { findCity } from '../../accounts';
import { renameAdvertiserReach } from '../counting/reach';
import { tellProposer } from '../requests/news';
import { adsChanged } from '../serving/changes';
import { recallBanners } from '../serving/recall';
import { targetGone } from '../serving/targets';
import { moveReportLink } from '../shops/links';
import { changesPastCharges } from '../shops/statement';
import { adCampaigns, type AdCampaignRow } from '../tables';
import { archivedAd, endedAd, fieldFaults, pastStatements, staleAd, wrongState } from './refusals';
import { currentVersions, saveVersions, type WantedVersion } from './versions';
import { readAd } from './views';

// Every change here runs in its caller's transaction, which the router opens for an admin.

export interface Editor {
  /** Without one, only a photo that already belongs to the operator can be used. */
  adminId?: string;
  /** The address at which the admin reached this server. */
  origin?: string;
  /** In place of an admin, the member who proposes it with a photo of their own. */
  proposerId?: string;
  demo?: boolean;
}

const withId = (id: string) => eq(adCampaigns.id, id);

export function checkTerms(terms: Parameters<typeof adConflicts>[0]): void {
  const [conflict] = adConflicts(terms);
  if (conflict) throw invalidField(...conflict);
}

const wordColumns = (advertiser: string, versions: WantedVersion[]) => ({
  advertiserKey: fold(advertiser),
  searchText: fold([advertiser, ...versions.map(({ text }) => text)].join(' ')),
});

const hasEnded = (ctx: Context, endsAt?: Date | null) => Boolean(endsAt && endsAt <= ctx.clock.now());

function linkColumns(ctx: Context, typed: string, { origin }: Editor) {
  const { link, target, problem } = readAdLink(typed, [ctx.config.PUBLIC_URL, origin]);
  if (problem) throw invalidField('link', problem);
  return { link, targetKind: target?.kind ?? null, targetId: target?.id ?? null };
}

export function placeColumns(cityId: number | null | undefined) {
  if (!cityId) return { cityName: null, lat: null, lng: null };
  const city = findCity(cityId);
  if (!city) throw invalidField('cityId', fieldFaults.unknownCity);
  return { cityName: city.name, lat: city.lat, lng: city.lng };
}

async function checkTarget(ctx: Context, id: string): Promise<void> {
  if (await ctx.db.$count(adCampaigns, and(withId(id), targetGone(ctx.clock.now())))) {
    throw invalidField('link', fieldFaults.targetGone);
  }
}

export async function lockAd(ctx: Context, id: string): Promise<AdCampaignRow> {
  const [ad] = await ctx.db.select().from(adCampaigns).where(withId(id)).for('no key update');
  return orNotFound(ad);
}

export async function createAd(ctx: Context, input: NewAd, editor: Editor = {}) {
  const { text, altText, photoId, colour, button, otherVersions = [], state = 'live', ...terms } = input;
  const versions = [{ text, altText, photoId, colour, button }, ...otherVersions];
  checkTerms(terms);
  if (state === 'live' && hasEnded(ctx, terms.endsAt)) throw invalidField('endsAt', fieldFaults.endPassed);
  const now = ctx.clock.now();
  const ad = singleRow(
    await ctx.db
      .insert(adCampaigns)
      .values({
        ...terms,
        ...wordColumns(terms.advertiser, versions),
        ...linkColumns(ctx, terms.link, editor),
        ...placeColumns(terms.cityId),
        state,
        demo: editor.demo,
        proposerId: editor.proposerId,
        publishedAt: state === 'live' ? now : null,
        createdAt: now,
        updatedAt: now,
      })
      .returning(),
  );
  await saveVersions(ctx, ad, versions, editor.adminId ?? editor.proposerId);
  await checkTarget(ctx, ad.id);
  await adsChanged(ctx);
  return readAd(ctx, ad.id);
}

/** An advertiser's reach can follow a corrected name, but cannot be split or merged. */
async function moveViewsTo(ctx: Context, ad: AdCampaignRow, advertiserKey: string): Promise<void> {
  const othersInvolved = await ctx.db.$count(
    adCampaigns,
    and(
      inArray(adCampaigns.advertiserKey, [ad.advertiserKey, advertiserKey]),
      ne(adCampaigns.totalViews, 0),
      ne(adCampaigns.id, ad.id),
    ),
  );
  if (othersInvolved) throw invalidField('advertiser', fieldFaults.advertiserFixed);
  await renameAdvertiserReach(ctx, ad.advertiserKey, advertiserKey);
}

export async function updateAd(
  ctx: Context,
  id: string,
  { version, ifUnchanged, restate, ...changes }: AdUpdate,
  editor: Editor,
) {
  const before = await lockAd(ctx, id);
  if (before.state === 'archived') throw new Refusal(archivedAd);
  if (version && version !== before.version) throw new Refusal(staleAd);
  await refuseClash(ifUnchanged, () => readAd(ctx, id));

  const [first, ...others] = await currentVersions(ctx, id);
  const { text, altText, photoId, colour, button } = { ...orNotFound(first), ...changes };
  const versions = [{ text, altText, photoId, colour, button }, ...(changes.otherVersions ?? others)];
  const after = { ...before, ...changes };
  checkTerms(after);
  const words = wordColumns(after.advertiser, versions);
  const link = linkColumns(ctx, after.link, editor);
  if (before.totalViews > 0) {
    if (currentZoneName(after.timeZone) !== currentZoneName(before.timeZone))
      throw invalidField('timeZone', fieldFaults.timeZoneFixed);
    if (!restate && (await changesPastCharges(ctx, before, after))) throw new Refusal(pastStatements);
    if (words.advertiserKey !== before.advertiserKey) await moveViewsTo(ctx, before, words.advertiserKey);
  }
  if (words.advertiserKey !== before.advertiserKey) await moveReportLink(ctx, before, words.advertiserKey);
  await saveVersions(ctx, { ...after, ...link }, versions, editor.adminId);

  await ctx.db
    .update(adCampaigns)
    .set({
      ...changes,
      ...words,
      ...link,
      ...(after.cityId !== before.cityId && placeColumns(after.cityId)),
      version: before.version + 1,
      updatedAt: ctx.clock.now(),
    })
    .where(withId(id));
  if (link.link !== before.link) await checkTarget(ctx, id);
  if (before.state === 'live') await recallBanners(ctx);
  await adsChanged(ctx);
  return readAd(ctx, id);
}

/** Leaves `version` alone: an edit never writes the state, so neither can undo the other. */
async function moveAd(ctx: Context, ad: AdCampaignRow, state: AdState): Promise<void> {
  if (state === 'live' && hasEnded(ctx, ad.endsAt)) throw new Refusal(endedAd);
  const now = ctx.clock.now();
  await ctx.db
    .update(adCampaigns)
    .set({
      state,
      publishedAt: ad.publishedAt ?? (state === 'live' ? now : null),
      stoppedAt: ad.state === 'live' ? now : ad.stoppedAt,
      updatedAt: now,
    })
    .where(withId(ad.id));
  if (ad.state === 'live') await recallBanners(ctx);
  if (ad.state === 'draft') await tellProposer(ctx, ad.id);
  await adsChanged(ctx);
}

export async function setAdState(ctx: Context, id: string, state: AdState) {
  const ad = await lockAd(ctx, id);
  if (AD_NEXT_STATES[ad.state].includes(state)) await moveAd(ctx, ad, state);
  else if (ad.state !== state) throw new Refusal(ad.state === 'archived' ? archivedAd : wrongState);
  return readAd(ctx, id);
}

export async function pauseIfLive(ctx: Context, id: string): Promise<void> {
  const ad = await lockAd(ctx, id);
  if (ad.state === 'live') await moveAd(ctx, ad, 'paused');
}

export async function duplicateAd(ctx: Context, originalId: string) {
  const { id, version, totalViews, publishedAt, stoppedAt, ...settings } = await lockAd(ctx, originalId);
  const now = ctx.clock.now();
  const copy = singleRow(
    await ctx.db
      .insert(adCampaigns)
      .values({ ...settings, state: 'draft', createdAt: now, updatedAt: now })
      .returning(),
  );
  await saveVersions(ctx, copy, await currentVersions(ctx, id));
  return readAd(ctx, copy.id);
}

import {
  UNNAMED_COMMUNITY,
  type Community,
  type CommunityUpdate,
  type Language,
} from '@marketplace/contract';
import { eq } from 'drizzle-orm';
import {
  adoptPhoto,
  refuseClash,
  invalidField,
  photos,
  preparedQuery,
  releasePhotos,
  singleRow,
  toPhoto,
  type Context,
} from '../../../platform';
import { findCity } from '../cities/gazetteer';
import { followJoiningMode } from '../joining/applications';
import { communitySettings } from '../tables';

const unknownTown = { en: 'Choose the town again', es: 'Vuelve a elegir la localidad' };
const unknownLogo = { en: 'Upload the logo again', es: 'Vuelve a subir el logo' };

const selectCommunity = preparedQuery('read_community', (db) =>
  db
    .select({ settings: communitySettings, logo: photos })
    .from(communitySettings)
    .leftJoin(photos, eq(photos.id, communitySettings.logoId)),
);

export async function readCommunity(ctx: Context, language: Language = 'en'): Promise<Community> {
  const { settings, logo } = singleRow(await selectCommunity(ctx.db, {}).execute());
  return {
    name: settings.name || UNNAMED_COMMUNITY,
    logo: logo && toPhoto(logo),
    welcome: settings.welcome,
    contact: settings.contact || (ctx.config.CONTACT_EMAIL ?? ''),
    homeTown: (settings.homeCityId ? findCity(settings.homeCityId, language) : null) ?? null,
    currency: settings.currency,
    joining: settings.joining,
  };
}

async function adoptLogo(ctx: Context, photoId: string, adminId: string | undefined) {
  const adopted = await adoptPhoto(ctx, photoId, adminId);
  if (!adopted) throw invalidField('logoId', unknownLogo);
  return adopted;
}

/** Changes the given settings and leaves the others. */
export async function saveCommunity(
  ctx: Context,
  adminId: string | undefined,
  { homeTownId, logoId, ifUnchanged, ...update }: CommunityUpdate,
  language?: Language,
): Promise<void> {
  if (homeTownId && !findCity(homeTownId)) throw invalidField('homeTownId', unknownTown);
  const before = singleRow(await ctx.db.select().from(communitySettings).for('update'));
  await refuseClash(ifUnchanged, () => readCommunity(ctx, language));
  const after = { ...before, ...update };
  if (homeTownId !== undefined) after.homeCityId = homeTownId;
  if (logoId !== undefined && logoId !== before.logoId) {
    after.logoId = logoId && (await adoptLogo(ctx, logoId, adminId));
    if (before.logoId) await releasePhotos(ctx, [before.logoId]);
  }
  await ctx.db.update(communitySettings).set(after);
  if (after.joining !== before.joining) await followJoiningMode(ctx, after.joining);
}

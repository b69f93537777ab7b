import { wordFinder, type WordFilter, type WordFilterUpdate } from '@marketplace/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { refuseClash, type Context } from '../../platform';
import { changeMember, lockMember, users } from '../accounts';
import { holdListing, releaseListing } from '../market';
import { copyTarget, type Target } from './copies';
import { notify } from './notices';
import { deleteReports, fileReport } from './reports';
import { reports, wordFilter, type KeptCopy, type Report } from './tables';

export async function readWordFilter(ctx: Context): Promise<WordFilter> {
  const [saved] = await ctx.db.select({ words: wordFilter.words }).from(wordFilter);
  return saved ?? { words: '' };
}

/** Call inside a transaction. */
export async function saveWordFilter(ctx: Context, { words, ifUnchanged }: WordFilterUpdate) {
  await ctx.db.insert(wordFilter).values({}).onConflictDoNothing();
  await ctx.db.select().from(wordFilter).for('update');
  await refuseClash(ifUnchanged, () => readWordFilter(ctx));
  if (words !== undefined) await ctx.db.update(wordFilter).set({ words });
  return readWordFilter(ctx);
}

function textsOf({ listing, profile }: KeptCopy): string[] {
  if (!profile) return listing ? [listing.title, listing.description] : [];
  const { displayName, profession, city, bio, website, openingHours, interests } = profile;
  return [displayName, profession, city, bio, website, openingHours, ...interests];
}

/** What an admin judges, so that they never approve an edit which they have not seen. */
const contentOf = (copy: KeptCopy) =>
  JSON.stringify([textsOf(copy), (copy.listing ?? copy.profile)?.photos.map(({ id }) => id)]);

async function setHeld(ctx: Context, { targetType, targetId }: Pick<Report, keyof Target>, held: boolean) {
  if (targetType === 'listing') return (held ? holdListing : releaseListing)(ctx, targetId);
  const member = await lockMember(ctx, targetId);
  if (member.held !== held) await changeMember(ctx, member, { held });
}

/** Holds back a listing or profile that has just been saved with a listed word, or lets one go that no longer has any. */
export async function applyWordFilter(ctx: Context, target: Target): Promise<void> {
  const { words } = await readWordFilter(ctx);
  const holds = await ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.targetId, target.targetId), isNull(reports.reporterId)));
  if (!words && holds.length === 0) return;

  const now = await copyTarget(ctx, target);
  const approved = holds.filter(({ outcome }) => outcome === 'dismiss').flatMap(({ copy }) => textsOf(copy));
  const unjudged = textsOf(now?.copy ?? {}).filter((text) => !approved.includes(text));
  const listedWords = [...new Set(unjudged.flatMap(wordFinder(words)))];
  const isByAdmin = (id: string) => ctx.db.$count(users, and(eq(users.id, id), eq(users.role, 'admin')));
  const held = now !== undefined && listedWords.length > 0 && !(await isByAdmin(now.subjectId));
  await setHeld(ctx, target, held);

  const open = holds.find(({ decidedAt }) => !decidedAt);
  if (held && open && contentOf(open.copy) === contentOf(now.copy)) return;
  if (open) await deleteReports(ctx, eq(reports.id, open.id));
  if (!held) return;

  const reason = listedWords.join(', ');
  await fileReport(ctx, { ...target, ...now, reason, at: open?.at ?? ctx.clock.now() });
  const { listing } = now.copy;
  if (reason !== open?.reason)
    await notify(ctx, now.subjectId, {
      kind: listing ? 'listingHeld' : 'profileHeld',
      title: listing?.title,
      reason,
    });
}

export async function approveHeld(ctx: Context, report: Report): Promise<void> {
  const { listing } = report.copy;
  await setHeld(ctx, report, false);
  await notify(ctx, report.subjectId, {
    kind: listing ? 'listingApproved' : 'profileApproved',
    title: listing?.title,
  });
}

import { CATEGORY_NAMES } from '@marketplace/contract';
import { eq, isNull, sql } from 'drizzle-orm';
import { indexBacklog, vectorOf, type Context } from '../../../platform';
import { listings, type Listing } from '../tables';

type Worded = Pick<Listing, 'title' | 'category'> & { description?: string };

/** The search columns of a listing. */
export const wordsOf = ({ title, description = '', category }: Worded) => ({
  titleWords: vectorOf(title),
  words: vectorOf(title, description, ...Object.values(CATEGORY_NAMES[category])),
});

export const indexMigratedListings = (root: Context) =>
  indexBacklog(root, 'listings', async (ctx, count) => {
    const { id, title, description, category } = listings;
    const rows = await ctx.db
      .select({ id, title, description, category })
      .from(listings)
      .where(isNull(listings.words))
      .limit(count)
      .for('no key update', { skipLocked: true });
    const indexed = rows.map((row) => ({
      id: row.id,
      ...(row.title ? wordsOf(row) : { words: '', titleWords: '' }),
    }));
    await ctx.db
      .update(listings)
      .set({ words: sql`r.words`, titleWords: sql`r."titleWords"` })
      .from(
        sql`json_to_recordset(${JSON.stringify(indexed)}::text::json) r (id uuid, words tsvector, "titleWords" tsvector)`,
      )
      .where(eq(id, sql`r.id`));
    return indexed;
  });

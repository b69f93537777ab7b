import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

const stemIn = (language: string) => sql.raw(`(ts_lexize('${language}_stem', word))[1]`);

/** Every word that some listing or profile holds, and in how many. A word leaves with the last of them. */
export const searchWords = pgTable(
  'search_words',
  {
    scope: text({ enum: ['listings', 'members'] }).notNull(),
    word: text().notNull(),
    uses: integer().notNull(),
    titleUses: integer().notNull(),
    englishStem: text().generatedAlwaysAs(stemIn('english')),
    spanishStem: text().generatedAlwaysAs(stemIn('spanish')),
    spellingKeys: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.scope, table.word] }),
    index('search_words_by_start').on(table.word.op('text_pattern_ops')),
    index('search_words_by_end').on(sql`reverse(word) text_pattern_ops`),
    index('search_words_by_english_stem').on(table.englishStem),
    index('search_words_by_spanish_stem').on(table.spanishStem),
    index('search_words_by_spelling').using('gin', table.spellingKeys).with({ fastupdate: false }),
  ],
);
export type Scope = (typeof searchWords.$inferSelect)['scope'];

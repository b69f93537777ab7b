/* Which listings a search matches, in which sections, and how well. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { allOf, anyOf, codesIn, inARow, type Meaning } from '../../../platform';
import { listings } from '../tables';

const holds = (words: SQLWrapper, query: string) => (query ? sql`${words} @@ ${query}::tsquery` : sql`false`);
const inTitle = (query: string) => holds(listings.titleWords, query);
const anywhere = (query: string) => holds(listings.words, query);

const fully = ({ same, akin }: Meaning) => anyOf([...same, ...akin]);
const atAll = ({ same, akin, loose }: Meaning) => anyOf([...same, ...akin, ...loose]);

/** Ten times the logarithm of one in how many listings have it. */
const rarity = (uses: number, listed: number) => Math.round(10 * Math.log(1 + listed / uses));

/** A mention in a description counts for a quarter. A term that nothing matches weighs nothing. */
export const weightOf = ({ uses, titleUses, loose }: Meaning, listed: number) =>
  uses > 0 || loose.length > 0 ? rarity(1 + titleUses + (uses - titleUses) / 4, listed) : 0;

export type Weighed = Meaning & { weight: number };

/** In hundredths of a term's weight. */
const WORTH = {
  title: 100,
  akinInTitle: 80,
  looseInTitle: 40,
  elsewhere: 30,
  looseElsewhere: 10,
  inARow: 20,
};
/** A title of this many words scores half of what a bare match would. */
const HALVING_LENGTH = 40;

const number = (value: number) => sql.raw(String(value));

export function scoreOf(terms: Weighed[]): SQL<number> {
  const parts = terms.flatMap((term, n) => {
    const worth = (kind: keyof typeof WORTH) => number(WORTH[kind] * term.weight);
    const next = terms[n + 1];
    const alone = sql`case
      when ${inTitle(anyOf(term.same))} then ${worth('title')}
      when ${inTitle(anyOf(term.akin))} then ${worth('akinInTitle')}
      when ${inTitle(anyOf(term.loose))} then ${worth('looseInTitle')}
      when ${anywhere(fully(term))} then ${worth('elsewhere')}
      when ${anywhere(anyOf(term.loose))} then ${worth('looseElsewhere')} else 0 end`;
    if (!next) return [alone];
    const bonus = number((WORTH.inARow * (term.weight + next.weight)) / 2);
    return [alone, sql`case when ${inTitle(inARow([fully(term), fully(next)]))} then ${bonus} else 0 end`];
  });
  const halving = number(HALVING_LENGTH);
  return sql`(${sql.join(parts, sql` + `)}) * ${halving} / (${halving} + length(${listings.titleWords}))`;
}

const MOST_TERMS_COMBINED = 6;

/** The smallest sets of terms that together weigh enough. `terms` are the heaviest first. */
const combinations = (terms: Weighed[], weight: number): Weighed[][] =>
  terms.flatMap((term, n) =>
    term.weight >= weight
      ? [[term]]
      : combinations(terms.slice(n + 1), weight - term.weight).map((rest) => [term, ...rest]),
  );

export interface Section {
  /** Absent if nothing can be in it. */
  matches?: SQL;
  promoted?: boolean;
  close?: boolean;
  /** A guess at the share of all listings that it holds. */
  share: number;
}

/** Promoted full matches, full matches in the title, other full matches, and close ones by rare and by common terms. */
export function sectionsOf(terms: Weighed[], listed: number, rankable: number): Section[] {
  const shares = (count: 'uses' | 'titleUses') => terms.map((term) => Math.min(1, term[count] / listed));
  const product = (values: number[]) => values.reduce((all, value) => all * value, 1);
  const but = (condition: SQL) => sql`(${condition}) is not true`;

  const full = allOf(terms.map(fully));
  const found = terms.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  const close = anyOf([...found.filter(({ telling }) => telling).map(atAll), ...codesIn(terms)]);
  const rareSets = combinations(found.slice(0, MOST_TERMS_COMBINED), rarity(rankable, listed));
  const rare = anyOf(rareSets.map((set) => allOf(set.map(atAll))));
  const mayBeClose = close !== '' && (terms.length > 1 || terms.some(({ loose }) => loose.length > 0));
  const isClose = sql`${anywhere(close)} and ${but(anywhere(full))}`;
  return [
    { matches: anywhere(full), promoted: true, share: 0 },
    { matches: inTitle(full), promoted: false, share: product(shares('titleUses')) },
    {
      matches: sql`${anywhere(full)} and ${but(inTitle(full))}`,
      promoted: false,
      share: product(shares('uses')),
    },
    {
      matches: mayBeClose && rare ? sql`${anywhere(rare)} and (${isClose}) is true` : undefined,
      close: true,
      share: 0,
    },
    {
      matches: mayBeClose ? sql`${isClose} and ${but(anywhere(rare))}` : undefined,
      close: true,
      share: Math.max(...shares('uses')),
    },
  ];
}

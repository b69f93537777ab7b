/* Which listings a search matches, in which sections, and how well. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { allOf, anyOf, inARow, type Meaning } from '../../../platform';
import { listings } from '../tables';

const holds = (words: SQLWrapper, query: string) => (query ? sql`${words} @@ ${query}::tsquery` : sql`false`);
const inTitle = (query: string) => holds(listings.titleWords, query);
const beforeAnyAside = (query: string) => holds(sql`ts_filter(${listings.titleWords}, '{d}')`, query);
const anywhere = (query: string) => holds(listings.words, query);

const fully = ({ same, akin }: Meaning) => anyOf([...same, ...akin]);
const atAll = ({ same, akin, loose }: Meaning) => anyOf([...same, ...akin, ...loose]);
const closely = (term: Meaning) => (term.unknown && term.akin.length === 0 ? atAll(term) : fully(term));

/** Ten times the logarithm of one in how many listings have it. */
const rarity = (uses: number, listed: number) => Math.ceil(10 * Math.log(1 + listed / uses));

/** A mention in a description counts for a quarter. A term that nothing matches weighs nothing. */
export const weightOf = ({ uses, titleUses, loose }: Meaning, listed: number) =>
  uses > 0 || loose.length > 0 ? rarity(1 + titleUses + (uses - titleUses) / 4, listed) : 0;

export type Weighed = Meaning & { weight: number };

/** In hundredths of a term's weight. */
const WORTH = {
  title: 100,
  akinOrAside: 70,
  looseInTitle: 40,
  elsewhere: 30,
  looseElsewhere: 10,
  inARow: 20,
};
/** A title of this many words scores half of what a bare match would. */
const HALVING_LENGTH = 20;

const number = (value: number) => sql.raw(String(value));

export function scoreOf(terms: Weighed[]): SQL<number> {
  const parts = terms.flatMap((term, n) => {
    const worth = (kind: keyof typeof WORTH) => number(Math.round(WORTH[kind] * term.weight * term.emphasis));
    const next = terms[n + 1];
    const alone = sql`case
      when ${inTitle(fully(term))} then
        case when ${beforeAnyAside(anyOf(term.same))} then ${worth('title')} else ${worth('akinOrAside')} end
      when ${inTitle(anyOf(term.loose))} then ${worth('looseInTitle')}
      when ${anywhere(fully(term))} then ${worth('elsewhere')}
      when ${anywhere(anyOf(term.loose))} then ${worth('looseElsewhere')} else 0 end`;
    if (!next) return [alone];
    const bonus = number(
      Math.round((WORTH.inARow * (term.weight * term.emphasis + next.weight * next.emphasis)) / 2),
    );
    return [alone, sql`case when ${inTitle(inARow([fully(term), fully(next)]))} then ${bonus} else 0 end`];
  });
  const halving = number(HALVING_LENGTH);
  return sql`(${sql.join(parts, sql` + `)}) * ${halving} / (${halving} + length(${listings.titleWords}))`;
}

const MOST_TERMS_COMBINED = 6;
const MOST_TERMS_APART = 3;
/** About how many titles the rare terms of a search may match between them. */
const FEW_TITLES = 600;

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

const but = (condition: SQL) => sql`(${condition}) is not true`;
const sum = (values: number[]) => values.reduce((all, value) => all + value, 0);
const shareWith = (terms: Weighed[], count: 'uses' | 'titleUses', listed: number) =>
  terms.reduce((share, term) => share * Math.min(1, term[count] / listed), 1);

/** Promoted listings, those with every term in the title, and the others. */
function fullSections(terms: Weighed[], listed: number): Section[] {
  const full = allOf(terms.map(fully));
  const sections = [
    { matches: anywhere(full), promoted: true, share: 0 },
    { matches: inTitle(full), promoted: false, share: shareWith(terms, 'titleUses', listed) },
    {
      matches: sql`${anywhere(full)} and ${but(inTitle(full))}`,
      promoted: false,
      share: shareWith(terms, 'uses', listed),
    },
  ];
  return terms.every(({ uses }) => uses > 0) ? sections : sections.map(() => ({ share: 0 }));
}

/** Titles with rare terms or with several, then titles with one common term after another, and then all others. */
function closeSections(terms: Weighed[], codes: string[], listed: number): Section[] {
  if (terms.length === 1 && terms[0]?.loose.length === 0) return [];
  const found = terms.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  const telling = found.filter((term) => term.telling);
  const close = anyOf([...telling.map(atAll), ...codes]);
  const notFull = but(anywhere(allOf(terms.map(fully))));
  const weighty = Math.min((found[0]?.weight ?? 0) + 1, rarity(FEW_TITLES / terms.length, listed));
  const byTitle = [
    combinations(found.slice(0, MOST_TERMS_COMBINED), weighty),
    ...telling
      .filter(({ weight }) => weight < weighty)
      .slice(0, MOST_TERMS_APART)
      .map((term) => [[term]]),
  ];
  const queries = byTitle.map((sets) => anyOf(sets.map((set) => allOf(set.map(closely)))));
  const notBefore = (n: number) => but(inTitle(anyOf(queries.slice(0, n).filter(Boolean))));
  return [
    ...byTitle.map((sets, n) => ({
      matches: sets.length
        ? sql`${inTitle(queries[n] ?? '')} and ${notBefore(n)} and (${anywhere(close)}) is true`
        : undefined,
      share: sum(sets.map((set) => shareWith(set, 'titleUses', listed))),
    })),
    {
      matches: sql`${anywhere(close)} and ${notBefore(queries.length)}`,
      share: sum(telling.map(({ uses, looseUses }) => uses + looseUses)) / listed,
    },
  ].map(({ matches, share }) => ({
    matches: close && matches ? sql`${matches} and ${notFull}` : undefined,
    share,
    close: true,
  }));
}

/** Each listing is in one section at most. The same weights always give the same sections. */
export const sectionsOf = (terms: Weighed[], codes: string[], listed: number): Section[] => [
  ...fullSections(terms, listed),
  ...closeSections(terms, codes, listed),
];

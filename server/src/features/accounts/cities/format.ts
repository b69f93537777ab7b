import { fold, type Wording } from '@marketplace/contract';

/** Many strings in one buffer, which costs the garbage collector nothing. */
export interface PackedTexts {
  bytes: Buffer;
  /** Text `i` lies between `starts[i]` and `starts[i + 1]`. */
  starts: Uint32Array;
}

/** Every way to write some places, in byte order. */
export interface Spellings extends PackedTexts {
  /** The town or area that each one means. */
  owners: Uint32Array;
  kinds: Uint8Array;
}

/** A place's own name (in English, in Spanish or as people say it), a foreign or former one, or its code. */
export const [OWN_NAME, OTHER_NAME, CODE] = [0, 1, 2];

interface Region {
  name: Wording;
  countryCode: string;
  /** The country, as an area. */
  country: number;
}

/**
 * What the build writes and the server reads. A town is an index into the columns, largest town first.
 * An area is a region, a country or continent, or a county, numbered in that order.
 */
export interface Gazetteer {
  ids: Int32Array;
  populations: Uint32Array;
  /** In hundredths of a degree, as every stored place is. */
  lats: Int16Array;
  lngs: Int16Array;
  names: PackedTexts;
  /** 1 for a part of a larger town. */
  isQuarter: Uint8Array;
  regionOf: Uint16Array;
  countyOf: Uint32Array;
  zoneOf: Uint16Array;
  zones: string[];
  regions: Region[];
  firstCounty: number;
  /** The people in each area's towns. */
  areaPopulations: Uint32Array;
  townSpellings: Spellings;
  areaSpellings: Spellings;
}

/** Most names need no folding, which halves the build. */
const PLAIN = /^[ -~]*$/;

/** `Saint-Étienne` and `saint etienne` are one spelling, and so are `U.S.A.` and `USA`. */
export const placeKey = (name: string) =>
  (PLAIN.test(name) ? name.toLowerCase() : fold(name))
    .replace(/['ʻʼ`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '')
    .trim();

const IN_FULL = new Map(
  Object.entries({
    st: 'saint',
    sankt: 'saint',
    sint: 'saint',
    ste: 'sainte',
    sta: 'santa',
    sto: 'santo',
    ft: 'fort',
    mt: 'mount',
    pt: 'port',
    pto: 'puerto',
    cd: 'ciudad',
    gral: 'general',
    hts: 'heights',
  }),
);

const SHORT_FORMS = new RegExp(`\\b(?:${[...IN_FULL.keys()].join('|')})\\b`, 'g');

/** A key as it is and with its short forms written out, since `st` may be Saint or the start of Stockholm. */
export function formsOf(key: string): string[] {
  const inFull = key.replace(SHORT_FORMS, (word) => IN_FULL.get(word) ?? word);
  return inFull === key ? [key] : [key, inFull];
}

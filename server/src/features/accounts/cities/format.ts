import { fold } from '@marketplace/contract';

/** Many strings in one buffer, which costs the garbage collector nothing. */
export interface PackedTexts {
  bytes: Buffer;
  /** Text `i` lies between `starts[i]` and `starts[i + 1]`. */
  starts: Uint32Array;
}

interface Region {
  name: string;
  countryCode: string;
  /** What may follow a comma to mean this region: its name and code, and its country's. */
  keys: string[];
}

/** What the build writes and the server reads. A city is an index into the columns, largest city first. */
export interface Gazetteer {
  ids: Int32Array;
  populations: Uint32Array;
  /** In hundredths of a degree, as every stored place is. */
  lats: Int16Array;
  lngs: Int16Array;
  names: PackedTexts;
  regionOf: Uint16Array;
  regions: Region[];
  /** Every spelling of every city, in byte order. */
  spellings: PackedTexts;
  cityOfSpelling: Uint32Array;
  /** 1 for a city's own name, 0 for a translated or former one. */
  isOwnName: Uint8Array;
}

/** `Saint-Étienne` and `saint etienne` are one spelling. */
export const placeKey = (name: string) =>
  fold(name)
    .replace(/['ʻʼ`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

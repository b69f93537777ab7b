import { bodyOf, type AdBody, type AdValues } from './adForm';

/** Values that change together, under the name of their label. The first is the one to quote. */
const COMPANIONS: Partial<Record<keyof AdBody, (keyof AdValues)[]>> = {
  photoId: ['photoId', 'imageUrl'],
  link: ['link', 'linkKind', 'targetTitle'],
  cityId: ['cityName', 'cityId'],
};

const same = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);
const fieldsOf = (body: AdBody) => Object.keys(body) as (keyof AdBody)[];

/** Only what was edited, so that a save leaves the rest exactly as it is stored. */
export function changesTo(base: AdValues, edited: AdBody): Partial<AdBody> {
  const before = bodyOf(base);
  const changed = fieldsOf(edited).filter((field) => !same(before[field], edited[field]));
  return Object.fromEntries(changed.map((field) => [field, edited[field]]));
}

export interface Merge {
  values: AdValues;
  /** Changed only by the other admin, and now in `values`. */
  taken: (keyof AdBody)[];
  /** Changed by both. `values` keeps this admin's. */
  clashes: { field: keyof AdBody; theirs: AdValues[keyof AdValues] }[];
}

/** Brings another admin's save into a form without losing what was typed in it. */
export function mergeEdits(base: AdValues, mine: AdValues, theirs: AdValues): Merge {
  const merge: Merge = { values: { ...mine }, taken: [], clashes: [] };
  for (const field of fieldsOf(bodyOf(base))) {
    const names = COMPANIONS[field] ?? [field];
    const part = (values: AdValues) => Object.fromEntries(names.map((name) => [name, values[name]]));
    if (same(part(theirs), part(base)) || same(part(theirs), part(mine))) continue;
    if (same(part(mine), part(base))) {
      Object.assign(merge.values, part(theirs));
      merge.taken.push(field);
    } else {
      merge.clashes.push({ field, theirs: theirs[names[0] ?? field] });
    }
  }
  return merge;
}

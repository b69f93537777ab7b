import { hashKey } from '@tanstack/react-query';

/** Names, in the form, the request or the record, that make sense only with the field that they are listed under. */
export type Together = Record<string, string[]>;

const pick = <Source extends object>(source: Source, names: string[]) =>
  Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name))) as Partial<Source>;

/** Compares and copies values by field, so that a price never parts from its currency. */
export function fieldsWith(together: Together = {}) {
  const fieldOf = (name: string) =>
    Object.keys(together).find((field) => together[field]?.includes(name)) ?? name;
  const part = <Source extends object>(source: Source, fields: string[]) =>
    pick(
      source,
      fields.flatMap((field) => [field, ...(together[field] ?? [])]),
    );
  const differing = (before: object, after: object) =>
    [...new Set(Object.keys(after).map(fieldOf))].filter(
      (field) => hashKey([part(before, [field])]) !== hashKey([part(after, [field])]),
    );
  return { part, differing };
}

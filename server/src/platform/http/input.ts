import { fieldMessages, inLanguage, type Language } from '@marketplace/contract';
import type { z } from 'zod';
import { InvalidInput, Refusal, refusals } from '../refusal';

/** Parses input, or refuses it with a message for each field in the caller's language. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const { data, error } = schema.safeParse(input, inLanguage(language));
  if (!error) return data;
  const { '': ofWhole, ...fields } = fieldMessages(error);
  if (Object.keys(fields).length > 0) throw new InvalidInput(fields);
  throw error.issues[0]?.code === 'custom' && ofWhole
    ? new InvalidInput({ root: ofWhole })
    : new Refusal(refusals.malformed);
}

/** A schema words a fault for each bad value, and a full body holds a hundred thousand. */
const MAX_VALUES = 1000;

export function refuseSprawl(body: unknown): void {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inner: unknown[] = Object.values(value);
    if (values.length + inner.length > MAX_VALUES) throw new Refusal(refusals.tooLarge);
    values.push(...inner);
  }
}

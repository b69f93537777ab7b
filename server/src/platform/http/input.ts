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

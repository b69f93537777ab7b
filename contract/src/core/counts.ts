import { normalise } from './text';

const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*)$/;

/** Reads a count as people type it, with any separator of thousands. Undefined for anything else, such as `1.5`. */
export function parseCount(typed: string): number | undefined {
  const text = normalise(typed, 'NFKC').trim();
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : undefined;
}

import { isDeepStrictEqual } from 'node:util';
import { EDIT_CLASH } from '@marketplace/contract';
import { reason, Refusal } from './refusal';

const editClash = reason(409, EDIT_CLASH, {
  en: 'This was changed elsewhere since you read it. Check it and save again',
  es: 'Esto se ha cambiado en otro lugar desde que lo leíste. Revísalo y vuelve a guardar',
});

/** Holds an edit to its `ifUnchanged`. Call with the record locked, so that nothing lands between this and the write. */
export async function refuseClash(ifUnchanged: object | undefined, read: () => Promise<object>) {
  if (!ifUnchanged) return;
  // As JSON, which is how the caller saw it.
  const now = JSON.parse(JSON.stringify(await read())) as Record<string, unknown>;
  const clash = Object.entries(ifUnchanged).find(([field, seen]) => !isDeepStrictEqual(seen, now[field]));
  if (clash) throw new Refusal(editClash, clash[0]);
}

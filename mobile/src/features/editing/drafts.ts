import { createAccountStore } from '@/store/accountStore';

export interface Draft<Values> {
  edits: Partial<Values>;
  /** What the edited fields held when the typing began. */
  from?: Partial<Values>;
}

/** By the record's id, `new` for one not yet created, or `only` for a record that is the only one of its kind. */
type ByRecord<Values> = Record<string, Draft<Values> | undefined>;

/** Where one editor keeps what has been typed and not saved, for the signed-in account. */
export const createDrafts = <Values, Older = never>(
  name: string,
  upgrade?: (older: Older) => ByRecord<Values>,
) => createAccountStore<ByRecord<Values>, Older>(name, () => ({}), upgrade);

export type Drafts<Values> = ReturnType<typeof createDrafts<Values>>;

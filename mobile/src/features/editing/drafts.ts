import { createAccountStore } from '@/store/accountStore';

interface Draft<Values> {
  edits: Partial<Values>;
  /** What the edited fields held when the typing began. */
  from?: Partial<Values>;
}

/** The keys of drafts that have no record's id: one not yet created, and the one record of its kind. */
export const NEW_RECORD = 'new';
export const SOLE_RECORD = 'only';

type ByRecord<Values> = Record<string, Draft<Values> | undefined>;

/** Where one editor keeps what has been typed and not saved, for the signed-in account. */
export const createDrafts = <Values, Older = never>(
  name: string,
  upgrade?: (older: Older) => ByRecord<Values>,
) => createAccountStore<ByRecord<Values>, Older>(name, () => ({}), upgrade);

export type Drafts<Values> = ReturnType<typeof createDrafts<Values>>;

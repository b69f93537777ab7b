import { z } from 'zod';

/** The code of the 409 that refuses an edit whose `ifUnchanged` no longer holds. */
export const EDIT_CLASH = 'edit_clash';

/** For the body of an edit: fields of the record as the caller read them. If one differs now, nothing is saved. */
export const ifUnchanged = <Shape extends z.ZodRawShape>(record: z.ZodObject<Shape>) =>
  z.strictObject(record.shape).partial().optional();

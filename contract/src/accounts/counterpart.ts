import { z } from 'zod';
import { memberSummary } from './profile';

/** The other side of a chat or a sale. A suspended member keeps their name, since money may be held with them. */
export const counterpart = memberSummary.extend({
  suspended: z.boolean(),
  /** The word filter holds their profile, so the name is empty until it is edited or approved. */
  held: z.boolean(),
});
export type Counterpart = z.output<typeof counterpart>;

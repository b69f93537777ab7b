import { z } from 'zod';
import { memberSummary } from './profile';

/** The other side of a chat or a sale. A suspended member keeps their name, since money may be held with them. */
export const counterpart = memberSummary.extend({ suspended: z.boolean() });
export type Counterpart = z.output<typeof counterpart>;

import type { Counterpart } from '@marketplace/contract';
import type { AnyColumn } from 'drizzle-orm';
import { summaryColumns, toSummary } from './members';
import type { User } from './tables';

type Field = keyof Parameters<typeof toSummary>[0] | 'suspendedAt' | 'held' | 'deletionRequestedAt';

/** The columns that `toCounterpart` needs, of `users` or an alias of it. */
export const counterpartColumns = <Table extends Record<Field, AnyColumn>>(
  table: Table,
): Pick<Table, Field> => ({
  ...summaryColumns(table),
  suspendedAt: table.suspendedAt,
  held: table.held,
  deletionRequestedAt: table.deletionRequestedAt,
});

/** No hold hides a name from an admin's work. */
export function toCounterpart(member: Pick<User, Field>, forAdmin = false): Counterpart {
  const gone = member.deletionRequestedAt !== null;
  const suspended = !gone && member.suspendedAt !== null;
  const held = !gone && !forAdmin && member.held;
  const displayName = gone || held ? '' : member.displayName;
  const masked = { ...member, displayName, photoId: null, role: 'member', verified: false } as const;
  return { ...toSummary(gone || suspended || held ? masked : member), suspended, held };
}

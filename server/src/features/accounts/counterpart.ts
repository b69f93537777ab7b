import type { Counterpart } from '@marketplace/contract';
import type { AnyColumn } from 'drizzle-orm';
import { summaryColumns, toSummary } from './members';
import type { User } from './tables';

type Field = keyof Parameters<typeof toSummary>[0] | 'suspendedAt' | 'deletionRequestedAt';

/** The columns that `toCounterpart` needs, of `users` or an alias of it. */
export const counterpartColumns = <Table extends Record<Field, AnyColumn>>(
  table: Table,
): Pick<Table, Field> => ({
  ...summaryColumns(table),
  suspendedAt: table.suspendedAt,
  deletionRequestedAt: table.deletionRequestedAt,
});

export function toCounterpart(member: Pick<User, Field>): Counterpart {
  const gone = member.deletionRequestedAt !== null;
  const suspended = !gone && member.suspendedAt !== null;
  if (!gone && !suspended) return { ...toSummary(member), suspended };
  const displayName = gone ? '' : member.displayName;
  return {
    ...toSummary({ ...member, displayName, photoId: null, role: 'member', verified: false }),
    suspended,
  };
}

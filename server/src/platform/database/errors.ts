import { DrizzleQueryError } from 'drizzle-orm';

const causeOf = (error: unknown) => (error instanceof DrizzleQueryError ? error.cause : error);

function sqlState(error: unknown): string | undefined {
  const cause = causeOf(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

export const isDeadlock = (error: unknown) => sqlState(error) === '40P01';

const OUTAGE_CODES = /^(08|25P03|53|55P03|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
// `pg` gives these no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The database is down, restarting, out of connections or out of time, so the same request may work soon. */
export function isOutage(error: unknown): boolean {
  const cause = causeOf(error);
  return (
    OUTAGE_CODES.test(sqlState(error) ?? '') ||
    (cause instanceof Error && OUTAGE_MESSAGES.test(cause.message))
  );
}

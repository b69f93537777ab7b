import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config';

export type { Logger };

/** A failed query's message quotes its values, so of those only the code and the place are kept. */
function describeFault(thrown: unknown) {
  if (!(thrown instanceof Error)) return { type: typeof thrown };
  const fault = thrown instanceof DrizzleQueryError && thrown.cause instanceof Error ? thrown.cause : thrown;
  return {
    type: fault.name,
    message: 'severity' in fault || fault instanceof DrizzleQueryError ? undefined : fault.message,
    code: 'code' in fault ? fault.code : undefined,
    constraint: 'constraint' in fault ? fault.constraint : undefined,
    query: thrown instanceof DrizzleQueryError ? thrown.query : undefined,
    stack: thrown.stack?.slice(thrown.stack.indexOf(thrown.message) + thrown.message.length).trim(),
  };
}

export function createLog(config: Config, destination?: { write(line: string): void }): Logger {
  return pino(
    {
      level: config.LOG_LEVEL,
      serializers: { err: describeFault, req: () => undefined, res: () => undefined },
      hooks: {
        // Given an error and no message, pino would use the error's own text as the message.
        logMethod(args, method) {
          method.apply(this, args.length === 1 && typeof args[0] === 'object' ? [args[0], 'fault'] : args);
        },
      },
    },
    destination,
  );
}

import { z } from 'zod';
import type { Topic } from './topics';

/**
 * - `public`: anyone
 * - `account`: any signed-in account, an applicant's too
 * - `session`: an admitted account, even before setup or while its deletion is pending
 * - `member`: an account that others can see: set up, and not being deleted
 * - `admin`: an admin
 */
export type Access = 'public' | 'account' | 'session' | 'member' | 'admin';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** What a GET's answer depends on, starting with what it is about. */
  reads?: readonly Topic[];
  /** What any other method can change. */
  changes?: readonly Topic[];
  /** `admin` for any path under `/admin`, and otherwise `session` unless stated. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** With neither `response` nor `produces`, success is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** The body is a multipart form with one `file`. */
  upload?: true;
  /** Makes something, so it answers 201 with a `response`. */
  creates?: true;
  /** Does not exist in production. */
  localOnly?: true;
}

/** A POST reads where its question needs a body. */
type Reading = { method: 'GET' | 'POST'; reads: readonly Topic[] };
type Changing = { method: Exclude<Endpoint['method'], 'GET'>; changes: readonly Topic[] };

export const endpoint = <const E extends Endpoint & (Reading | Changing)>(definition: E): E =>
  definition.path.startsWith('/admin/') ? { ...definition, access: 'admin' } : definition;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives, cleaned by the schemas. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : E extends { produces: string }
    ? string
    : undefined;

export const API_PREFIX = '/api';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const fillPath = (path: string, params: Record<string, string | number> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

/** A moment in an answer, as ISO 8601 in UTC. */
export const instant = z.string().meta({ format: 'date-time' });

/** A moment in a request, as ISO 8601 with any offset. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .regex(/^2[01]/)
  .transform((text) => new Date(text));

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const searchedPageOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({
    correctedTo: z
      .string()
      .optional()
      .describe('The search as it was understood, if a spelling was corrected'),
  });
export type SearchedPage<Item> = Page<Item> & { correctedTo?: string };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const refusalBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type RefusalBody = z.output<typeof refusalBody>;

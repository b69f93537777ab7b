import { fold } from '@marketplace/contract';
import type { Route } from '../../../platform';
import { createReportLink, readReportLink, revokeReportLink } from './links';
import { readStatement } from './statement';

export function shopRoutes(route: Route): void {
  route('getAdStatement', ({ ctx, query }) => readStatement(ctx, query.name, query.month));
  route('getAdReportLink', ({ ctx, query }) => readReportLink(ctx, query.name));
  route('createAdReportLink', ({ ctx, body }) => createReportLink(ctx, body.name), {
    again: ({ ctx, body }) => readReportLink(ctx, body.name),
  });
  route('revokeAdReportLink', ({ ctx, body }) => revokeReportLink(ctx, fold(body.name)));
}

import { adReportFileName, type AdReport, type Language } from '@marketplace/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { singlePage, type Route, type Viewer } from '../../../platform';
import type { Tally } from '../counting/Tally';
import type { TrafficReader } from '../planning/TrafficReader';
import { listAdvertisers } from './advertisers';
import { estimateAudience } from './audience';
import { createAd, duplicateAd, setAdState, updateAd, type Editor } from './editing';
import { forecastAd } from './forecast';
import { listReasons, listReportedAds, settleReportedAd } from './queue';
import { readAdReport, readAdvertiserReport } from './report';
import { reportCsv } from './reportCsv';
import { findTimeZones } from './timeZones';
import { listAds, readAd } from './views';

const editorOf = ({ viewer, request }: { viewer: Viewer; request: FastifyRequest }): Editor => ({
  adminId: viewer.id,
  origin: `${request.protocol}://${request.host}`,
});

function download({ reply, language }: { reply: FastifyReply; language: Language }, report: AdReport) {
  void reply.header('content-disposition', `attachment; filename="${adReportFileName(report)}"`);
  return reportCsv(report, language);
}

export function manageRoutes(route: Route, tally: Tally, traffic: TrafficReader) {
  route('listAdminAds', ({ ctx, query }) => listAds(ctx, query, traffic));
  route('getAdminAd', ({ ctx, params }) => readAd(ctx, params.id, traffic));
  route('createAd', (call) => createAd(call.ctx, call.body, editorOf(call)));
  route('updateAd', (call) => updateAd(call.ctx, call.params.id, call.body, editorOf(call)));
  route('setAdState', ({ ctx, params, body }) => setAdState(ctx, params.id, body.state));
  route('duplicateAd', ({ ctx, params }) => duplicateAd(ctx, params.id));
  route('forecastAd', async ({ ctx, body }) => {
    await tally.flush();
    return forecastAd(ctx, await traffic.read(ctx), body);
  });
  route('estimateAdAudience', ({ ctx, query }) => estimateAudience(ctx, query));
  route('listTimeZones', ({ query }) => singlePage(findTimeZones(query.q)));

  route('getAdReport', ({ ctx, params, query }) => readAdReport(ctx, tally, params.id, query));
  route('getAdReportCsv', async (call) =>
    download(call, await readAdReport(call.ctx, tally, call.params.id, call.query)),
  );
  route('listAdvertisers', ({ ctx, query }) => listAdvertisers(ctx, query));
  route('getAdvertiserReport', ({ ctx, query }) => readAdvertiserReport(ctx, tally, query));
  route('getAdvertiserReportCsv', async (call) =>
    download(call, await readAdvertiserReport(call.ctx, tally, call.query)),
  );

  route('listReportedAds', ({ ctx, query }) => listReportedAds(ctx, query));
  route('settleReportedAd', ({ ctx, params, body }) => settleReportedAd(ctx, params.id, body));
  route('listAdReportReasons', async ({ ctx, params }) => singlePage(await listReasons(ctx, params.id)));
}

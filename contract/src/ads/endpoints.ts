import { z } from 'zod';
import { endpoint, idParams, pageOf } from '../core';
import { adAdminEndpoints } from './adminEndpoints';
import { AD_REPORT_REASONS, adEvent, adSlotQuery, MAX_AD_EVENTS_PER_CALL, servedAd } from './serving';

export const adEndpoints = {
  ...adAdminEndpoints,
  listAds: endpoint({
    method: 'GET',
    path: '/ads',
    summary: 'Banners for the next slots in Market, one per slot. `after` is the ad in the slot before',
    reads: [],
    query: adSlotQuery,
    response: pageOf(servedAd),
  }),
  sendAdEvents: endpoint({
    method: 'POST',
    path: '/ads/events',
    summary: 'Count views and clicks. An event that cannot count is ignored',
    changes: [],
    body: z.object({ events: z.array(adEvent).max(MAX_AD_EVENTS_PER_CALL) }),
  }),
  hideAd: endpoint({
    method: 'PUT',
    path: '/ads/:id/hidden',
    summary: 'Stop showing an ad to the caller',
    changes: [],
    params: idParams,
  }),
  unhideAd: endpoint({
    method: 'DELETE',
    path: '/ads/:id/hidden',
    summary: 'Undo hiding an ad',
    changes: [],
    params: idParams,
  }),
  reportAd: endpoint({
    method: 'POST',
    path: '/ads/:id/reports',
    summary: 'Report an ad to the admins, which also stops showing it to the caller',
    changes: ['ads'],
    access: 'member',
    params: idParams,
    body: z.object({ reason: z.enum(AD_REPORT_REASONS) }),
  }),
};

import { z } from 'zod';
import { endpoint, id, idParams, pageOf } from '../core';
import { adAdminEndpoints } from './adminEndpoints';
import {
  AD_REPORT_REASONS,
  adEvent,
  adSlotQuery,
  MAX_AD_EVENTS_PER_CALL,
  MAX_BANNERS_CHECKED,
  servedAd,
} from './serving';
import { adShopEndpoints } from './shops';

export const adEndpoints = {
  ...adAdminEndpoints,
  ...adShopEndpoints,
  listAds: endpoint({
    method: 'GET',
    path: '/ads',
    summary: 'Banners for the next slots in Market, one per slot. `after` is the ad in the slot before',
    reads: [],
    query: adSlotQuery,
    response: pageOf(servedAd),
  }),
  checkBanners: endpoint({
    method: 'POST',
    path: '/ads/check',
    summary: 'Which of the banners on a device may still be shown, and for how long. The rest are recalled',
    reads: [],
    body: z.object({ versionIds: z.array(id).max(MAX_BANNERS_CHECKED) }),
    response: pageOf(servedAd.pick({ versionId: true, showForMs: true })),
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

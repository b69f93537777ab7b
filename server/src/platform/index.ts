export { logAdminAction } from './adminLog';
export { refuseClash } from './clashes';
export { DAY, HOUR, MINUTE, SECOND } from './clock';
export { GOOGLE_ISSUER, SetupError, type Config } from './config';
export type { Context, Listeners } from './context';
export { areaAround, areaPlaceholders, withinKm } from './database/distance';
export { columnsAsJson, escapeLike, singleRow, preparedQuery, rowsAsJson } from './database/queries';
export { isOutage } from './database/errors';
export type { Database } from './database/types';
export type { ExportPart, Feature } from './feature';
export { accessFault } from './http/access';
export { requestLanguage } from './http/errors';
export { parseInput } from './http/input';
export type { AppPage } from './http/appPage';
export { html, PAGE_COLORS, sendPage } from './http/page';
export type { Route } from './http/route';
export { isFromLoopback } from './http/security';
export type { AdminReason, MemberArchive } from './lifecycle';
export { signingKey } from './installation';
export {
  cursorMoment,
  highestFirst,
  newestFirst,
  oldestFirst,
  readCursor,
  readPage,
  singlePage,
  toPage,
} from './paging';
export { adoptPhoto } from './photos/adopt';
export {
  attachPhotos,
  keepPhotos,
  photoUrl,
  readPhoto,
  releasePhotos,
  removePhotos,
  savePhoto,
  stopKeepingPhotos,
  toPhoto,
  type PhotoFacts,
} from './photos/store';
export { receivePhoto } from './photos/receive';
export type { PhotoRules } from './photos/serve';
export { photos } from './photos/tables';
export { Allowance } from './quotas/Allowance';
export { spendQuota } from './quotas/spend';
export { tellOthers, topic } from './realtime/bus';
export { sendFrames, sendFramesHere, type Delivery } from './realtime/hub';
export type { FrameHandler } from './realtime/socket';
export { orNotFound, invalidField, reason, Refusal, refusals } from './refusal';
export * from './search';
export type { Sweep } from './sweeps';
export { adminLog } from './tables';
export { accountChanged, type Viewer } from './viewers';
export { idColumn, momentColumn, wordsColumn } from './database/columns';

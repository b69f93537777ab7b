import type { AdminLogEntry } from '@marketplace/contract';

const PAGES = {
  ad: '/admin/ads',
  programme: '/admin/programmes',
  member: '/people',
  report: '/admin/reports',
  dispute: '/admin/disputes',
} as const;

/** Actions that remove or hide their record are left out, since it then has no page. */
const KINDS: Record<string, keyof typeof PAGES | undefined> = {
  createAd: 'ad',
  updateAd: 'ad',
  setAdState: 'ad',
  duplicateAd: 'ad',
  settleReportedAd: 'ad',
  createProgramme: 'programme',
  updateProgramme: 'programme',
  editProgramme: 'programme',
  setCreatorRecord: 'programme',
  resolveReport: 'report',
  resolveDispute: 'dispute',
  removeFromProfile: 'member',
  adjustPoints: 'member',
  updateMemberStanding: 'member',
  approveApplication: 'member',
  grantAdmin: 'member',
  revokeAdmin: 'member',
};

/** The page of the record that an entry changed. */
export function logTarget({ action, targetId }: AdminLogEntry) {
  const kind = KINDS[action];
  // A creator's figures are logged as programme/member.
  const id = targetId?.split('/')[0];
  return kind && id ? { kind, path: `${PAGES[kind]}/${id}` as const } : undefined;
}

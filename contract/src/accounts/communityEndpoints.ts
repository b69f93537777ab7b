import { z } from 'zod';
import { endpoint, idParams, instant, pageOf, pageQuery, typedText } from '../core';
import { community, communityUpdate } from './community';
import { invite, inviteCode, inviteState, JOINING_LIMITS, newInvite } from './joining';
import { businessDetails, me, memberSummary } from './profile';

/** An applicant as admins see them. */
const application = memberSummary.extend({
  profession: z.string(),
  city: z.string(),
  cityId: z.number().nullable(),
  bio: z.string(),
  interests: z.array(z.string()),
  business: businessDetails.nullable(),
  note: z.string(),
  refusalReason: z.string(),
  createdAt: instant,
});
export type Application = z.output<typeof application>;

const codeParams = z.object({ code: inviteCode });

export const joiningEndpoints = {
  getCommunity: endpoint({
    method: 'GET',
    path: '/community',
    summary: "The community's name, logo, welcome, contact, home town, currency and way of joining",
    reads: ['community'],
    access: 'public',
    response: community,
  }),
  getCommunitySettings: endpoint({
    method: 'GET',
    path: '/admin/community',
    summary: "The community's settings, and how many wait to join",
    reads: ['community', 'members'],
    response: community.extend({ waiting: z.number() }),
  }),
  updateCommunity: endpoint({
    method: 'PATCH',
    path: '/admin/community',
    summary: "Change the community's settings. Opening it admits everyone who is waiting",
    changes: ['community', 'members'],
    body: communityUpdate,
    response: community,
  }),

  applyAgain: endpoint({
    method: 'POST',
    path: '/me/application',
    summary: 'Ask again after a refusal',
    changes: ['members'],
    access: 'account',
    response: me,
  }),
  listApplications: endpoint({
    method: 'GET',
    path: '/admin/applications',
    summary: 'Applicants who have written their profile, oldest first',
    reads: ['members'],
    query: pageQuery.extend({ admission: z.enum(['waiting', 'refused']).default('waiting') }),
    response: pageOf(application),
  }),
  approveApplication: endpoint({
    method: 'POST',
    path: '/admin/applications/:id/approve',
    summary: 'Admit an applicant',
    changes: ['members', 'points'],
    params: idParams,
  }),
  refuseApplication: endpoint({
    method: 'POST',
    path: '/admin/applications/:id/refuse',
    summary: 'Refuse an applicant, with a reason that they read',
    changes: ['members'],
    params: idParams,
    body: z.object({ reason: typedText(JOINING_LIMITS.reason) }),
  }),

  createInvite: endpoint({
    method: 'POST',
    path: '/admin/invites',
    summary: 'Make an invite, by default with no limit of uses or time',
    changes: ['invites'],
    creates: true,
    body: newInvite,
    response: invite,
  }),
  listInvites: endpoint({
    method: 'GET',
    path: '/admin/invites',
    summary: 'Invites, newest first',
    reads: ['invites'],
    query: pageQuery,
    response: pageOf(invite),
  }),
  getInvite: endpoint({
    method: 'GET',
    path: '/admin/invites/:id',
    summary: 'One invite',
    reads: ['invites'],
    params: idParams,
    response: invite,
  }),
  listInvited: endpoint({
    method: 'GET',
    path: '/admin/invites/:id/members',
    summary: 'Who came by an invite, newest first',
    reads: ['members', 'invites'],
    params: idParams,
    query: pageQuery,
    response: pageOf(memberSummary.extend({ createdAt: instant })),
  }),
  revokeInvite: endpoint({
    method: 'DELETE',
    path: '/admin/invites/:id',
    summary: 'Revoke an invite. Those who came by it stay',
    changes: ['invites'],
    params: idParams,
  }),
  checkInvite: endpoint({
    method: 'GET',
    path: '/invites/:code',
    summary: 'Whether an invite still admits anyone',
    reads: ['invites'],
    access: 'public',
    params: codeParams,
    response: z.object({ state: inviteState }),
  }),
  getInviteQr: endpoint({
    method: 'GET',
    path: '/invites/:code/qr',
    summary: "An invite's link as a QR code",
    reads: [],
    access: 'public',
    params: codeParams,
    produces: 'image/png',
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/me/invite',
    summary: 'Join by an invite; 410 with the cause if it is used up, expired or revoked',
    changes: ['members', 'invites'],
    access: 'account',
    body: z.object({ code: inviteCode }),
    response: me,
  }),

  exportMyData: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: "The member's own data and photos, as one ZIP archive",
    reads: [],
    access: 'account',
    produces: 'application/zip',
  }),
};

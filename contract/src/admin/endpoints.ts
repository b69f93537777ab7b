import { z } from 'zod';
import { me } from '../accounts';
import { endpoint, id, idParams, pageOf, pageQuery, searchText } from '../core';
import { adminLogEntry, managedMember, memberStanding } from './members';
import { newReport, openReport, reportOutcome } from './reports';

export const adminEndpoints = {
  createReport: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a member or a listing to the admins',
    access: 'member',
    creates: true,
    body: newReport,
    response: z.object({ id }),
  }),
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Hide the account now and purge it within 30 days; 409 while money is held',
    response: me,
  }),
  withdrawDeletion: endpoint({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Restore an account that has not been purged yet',
    response: me,
  }),
  listOpenReports: endpoint({
    method: 'GET',
    path: '/admin/reports',
    summary: 'Reports that await a decision, oldest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(openReport),
  }),
  resolveReport: endpoint({
    method: 'POST',
    path: '/admin/reports/:id/resolve',
    summary: 'Dismiss a report, remove its listing or suspend its member',
    access: 'admin',
    params: idParams,
    body: z.object({ outcome: reportOutcome }),
  }),
  listManagedMembers: endpoint({
    method: 'GET',
    path: '/admin/members',
    summary: 'Members, hidden ones included, newest first',
    access: 'admin',
    query: pageQuery.extend({ q: searchText.optional(), only: z.enum(['creators', 'suspended']).optional() }),
    response: pageOf(managedMember),
  }),
  updateMemberStanding: endpoint({
    method: 'PATCH',
    path: '/admin/members/:id',
    summary: 'Set creator eligibility, or suspend or reinstate a member',
    access: 'admin',
    params: idParams,
    body: memberStanding,
    response: managedMember,
  }),
  requestDeletionFor: endpoint({
    method: 'POST',
    path: '/admin/members/:id/deletion',
    summary: 'Enter a deletion request for a member who cannot sign in',
    access: 'admin',
    params: idParams,
  }),
  listDeletionRequests: endpoint({
    method: 'GET',
    path: '/admin/deletions',
    summary: 'Accounts that await their purge, soonest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(managedMember),
  }),
  purgeMemberNow: endpoint({
    method: 'POST',
    path: '/admin/deletions/:id/purge',
    summary: 'Purge an account that asked for deletion, without waiting',
    access: 'admin',
    params: idParams,
  }),
  listAdminLog: endpoint({
    method: 'GET',
    path: '/admin/log',
    summary: 'What admins have changed, newest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(adminLogEntry),
  }),
};

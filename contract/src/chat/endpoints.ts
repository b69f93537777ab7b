import { z } from 'zod';
import { endpoint, id, idParams, pageOf, pageQuery } from '../core';
import { chatMessage, conversation } from './messages';

const seq = z.coerce.number<number>().pipe(z.int32().min(0));

export const chatEndpoints = {
  openConversation: endpoint({
    method: 'POST',
    path: '/conversations',
    summary: 'The conversation with a member, made if there is none',
    changes: ['chats'],
    access: 'member',
    creates: true,
    body: z.object({ memberId: id, listingId: id.nullish() }),
    response: conversation,
  }),
  listConversations: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations that have messages, latest first',
    reads: ['chats', 'members'],
    query: pageQuery,
    response: pageOf(conversation),
  }),
  countUnread: endpoint({
    method: 'GET',
    path: '/me/unread',
    summary: 'Unread messages in all conversations',
    reads: ['chats', 'members'],
    response: z.object({ count: z.number() }),
  }),
  getConversation: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    reads: ['chats', 'members'],
    params: idParams,
    response: conversation,
  }),
  listMessages: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first; with `after`, only those with a higher `seq`',
    reads: ['messages'],
    params: idParams,
    query: pageQuery.extend({ after: seq.optional() }),
    response: pageOf(chatMessage),
  }),
  markConversationRead: endpoint({
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark messages as read: all, or those up to a `seq`',
    changes: ['chats'],
    params: idParams,
    body: z.object({ upTo: z.int32().min(0).optional() }),
  }),
  getMessagePhoto: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages/:seq/photo/:size',
    summary: 'A picture sent in a conversation, for its two members only',
    reads: [],
    params: idParams.extend({ seq, size: z.enum(['full', 'thumb']) }),
    produces: 'image/webp',
  }),
};

/** What answers are about. The app fetches an answer again when a call changes a topic that it reads. */
export const TOPICS = [
  'ads',
  'blocks',
  'chats',
  'community',
  'devices',
  'escrows',
  'invites',
  'listings',
  'members',
  'messages',
  'notices',
  'points',
  'programmes',
  'reports',
  'words',
] as const;
export type Topic = (typeof TOPICS)[number];

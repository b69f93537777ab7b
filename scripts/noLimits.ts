/** Settings for runs in which a few members, from one address, do the work of many. */
export const NO_LIMITS = {
  RATE_LIMIT_PER_MINUTE: '100000000',
  LISTINGS_PER_DAY: '100000000',
  NEW_CHATS_PER_DAY: '100000000',
  MESSAGES_PER_DAY: '100000000',
  PHOTO_MB_PER_DAY: '100000000',
  PHOTO_MB_PER_MEMBER: '100000000',
};

export const deletion = {
  title: 'Request data deletion',
  now: {
    title: 'At once',
    text: 'Your profile, listings and rank are hidden, and unpaid payment requests are cancelled.',
  },
  later: {
    title: 'Within {{days}} days',
    text: 'Your name, link to Google, place, photos and everything you typed are erased. Until then you can restore the account.',
  },
  kept: {
    title: 'What stays',
    text: 'People you traded with keep the amounts and dates, shown against "Deleted member".',
  },
  request: 'Delete my data',
  confirm: {
    title: 'Delete your data?',
    message: 'Your account is hidden now and erased within {{days}} days.',
    yes: 'Request deletion',
  },
  seeTransactions: 'My transactions',
  restore: {
    title: 'Deletion requested',
    heading: 'Your account is hidden',
    text: 'It will be erased on {{date}}. Until then you can restore it, with your profile, listings and points.',
    action: 'Restore my account',
    signOut: 'Sign out',
  },
};

export const connection = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  unconfirmed: "We couldn't find out whether that went through. Check before you try again.",
  not_done: "That didn't go through, so nothing changed. Try again.",
  already_done: 'That went through.',
  working: 'Working on it',
  inquiring: "You're offline. We'll tell you whether your last change went through.",
  reconnecting: 'Reconnecting…',
  readOnly: "You're offline. Browse what was last loaded; nothing you typed is lost.",
  title: 'Connection recovery',
  spoken: 'The connection is lost. Trying to get it back.',
  notFound: {
    title: "This page doesn't exist",
    hint: 'The link may be old or mistyped.',
    home: 'Go to Discover',
  },
  crashed: {
    title: 'Something went wrong',
    hint: 'The app hit a fault. Your drafts are saved.',
  },
};

export const connection = {
  unreachable: "Can't reach the server. Check your connection and try again.",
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

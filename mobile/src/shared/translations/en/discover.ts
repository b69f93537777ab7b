export const discover = {
  title: 'Discover',
  search: 'Search members',
  filters: {
    label: 'Filters',
    applied: '{{filter}}: {{value}}',
    apply: 'Show members',
    suggestions: 'Suggestions',
    profession: { title: 'Profession', search: 'Type a profession' },
    interest: { title: 'Interest', search: 'Type an interest' },
    km: { title: 'Distance', question: 'How far away?' },
  },
  noMatch: { title: 'No members match; widen filters', clear: 'Clear filters' },
  empty: { title: 'Nobody else is here yet', hint: 'Members appear here as they join.' },
  person: {
    title: 'Profile',
    business: 'Business',
    since: 'Member since',
    sales: 'Completed sales',
    about: 'About',
    interests: 'Interests',
    message: 'Message',
    report: 'Report',
    gone: "This profile isn't available",
    goneAction: 'Find other members',
  },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      "You won't see or be able to message each other, and unpaid payment requests are cancelled. Paid ones carry on. You can undo this in Me.",
    done: '{{name}} is blocked',
  },
};

export default {
  period: 'Period',
  discoverEvents: 'Discover events',
  empty: {
    upcoming: 'Follow or register for an event to see it here.',
    past: 'Your events move here once they end.',
  },
  signedOut: {
    title: 'Sign in to see your events',
    description: 'Everything you follow or register for, in one place. Even offline.',
  },
};

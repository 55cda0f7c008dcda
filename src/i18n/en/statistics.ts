export default {
  title: 'Statistics',
  period: {week: '7 days', fourWeeks: '28 days', allTime: 'All time'},
  profile: {title: 'Show statistics for', all: 'All profiles', unknown: 'One profile'},
  column: {
    event: 'Event',
    viewCount: 'Views',
    followCount: 'Follows',
    registrationCount: 'Registrations',
    waitlistCount: 'Waitlist',
    fillRate: 'Fill rate',
  },
  presentFigures: 'Waitlist and fill rate always show current figures.',
  viewCount_one: '{{count, number}} view',
  viewCount_other: '{{count, number}} views',
  chart: {
    title: {day: 'Views per day', week: 'Views per week', month: 'Views per month'},
    previous: 'Previous bar',
    next: 'Next bar',
    empty: 'No views in this period',
    emptyHint: "A view counts each time a dancer opens your event. Organizers' visits don't count.",
  },
  empty: {
    title: 'No statistics yet',
    description: 'Publish an event to see its views, follows and registrations here.',
    action: 'New event',
    showAll: 'Show all profiles',
  },
  signedOut: {
    title: 'Sign in to see statistics',
    description: 'Views, follows and registrations of all your events, in one place.',
  },
};

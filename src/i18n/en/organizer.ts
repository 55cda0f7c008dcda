export default {
  viewProfile: 'View profile',
  changeTime: 'Change time',
  preview: 'Preview',
  teacherMemberHint:
    "The school's admins manage this profile. You can edit the events that list you.",
  fillRate: 'Fill rate',
  fill: '{{confirmedCount, number}} of {{capacity, number}}',
  registeredCount_one: '{{count, number}} registered',
  registeredCount_other: '{{count, number}} registered',
  waitlistCount_one: '{{count, number}} waiting',
  waitlistCount_other: '{{count, number}} waiting',
  period: {upcoming: 'Upcoming', drafts: 'Drafts', past: 'Past'},
  newProfile: {
    school: 'A studio or club, with its team',
    teacher: 'You as a teacher, artist, DJ or musician',
  },
  publish: {
    title: 'Publish “{{title}}”?',
    confirm: 'Publish now',
    wholeSeries: 'All dates of the series are published together.',
  },
  welcome: {
    title: 'Fill your dance floor',
    description: 'Start with a profile that dancers can find and follow. It takes about a minute.',
    series: 'Publish a whole term of classes in one go',
    registration: 'Take registrations, with a waitlist',
    changes: 'Reach everyone when plans change',
  },
  empty: {
    action: 'Create an event',
    upcoming: {
      title: 'No upcoming events',
      description: 'Publish a class, workshop or social, and your followers will hear about it.',
    },
    drafts: {
      title: 'No drafts',
      description: 'Events that you save, copy or import wait here until you publish them.',
    },
    past: {
      title: 'No past events yet',
      description: 'Once an event ends, you can look it up or copy it from here.',
    },
  },
  signedOut: {
    title: 'Sign in to organize',
    description: 'Create a school or teacher profile and publish your events.',
  },
};

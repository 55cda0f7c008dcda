export default {
  danceSchool: 'Dance school',
  followers_one: '{{count, number}}\u00a0follower',
  followers_other: '{{count, number}}\u00a0followers',
  about: 'About',
  team: 'Team',
  schools: 'Schools',
  upcomingEvents: 'Upcoming events',
  noEvents: {
    title: 'No upcoming events',
    follow: 'Follow to hear about the next one.',
    following: "We'll tell you when there is a new one.",
    publish: 'Publish one and your followers will hear about it.',
  },
  tools: {edit: 'Edit', team: 'Team', newEvent: 'New event'},
  notFound: {school: 'School not found', teacher: 'Teacher not found'},
  browse: {school: 'Browse schools', teacher: 'Browse teachers'},
  picker: {
    search: 'Search teachers',
    empty: 'No teachers found',
    emptyHint: 'Only teachers with a profile on Korak appear here. Try another name.',
  },
};

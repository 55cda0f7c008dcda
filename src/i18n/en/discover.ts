export default {
  title: 'Discover',
  filter: {label: 'Filter events', all: 'All', tonight: 'Tonight', weekend: 'This weekend'},
  location: {
    title: 'Where do you dance?',
    message: 'See the events, schools and teachers around you.',
    showEvents: 'Show events',
  },
  newProfiles: 'New schools and teachers',
  empty: 'No events near you yet – try Search.',
  noMatches: {
    tonight: 'Nothing is on tonight.',
    weekend: 'Nothing is on this weekend.',
    type: 'No events of this kind are coming up.',
  },
  openSearch: 'Open Search',
  changeCity: 'Change city',
  showAllEvents: 'Show all events',
};

export default {
  loading: 'Loading',
  offline: 'Offline',
  remove: 'Remove {{label}}',
  step: 'Step {{number}} of {{total}}: {{label}}',
  dateRange: {
    pick: 'Pick dates',
    start: 'From',
    end: 'To',
    missing: 'Choose a date.',
    reversed: "The last day can't be before the first.",
  },
};

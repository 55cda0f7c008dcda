export default {
  loading: 'Loading',
  offline: 'Offline',
  remove: 'Remove {{label}}',
  step: 'Step {{number}} of {{total}}: {{label}}',
};

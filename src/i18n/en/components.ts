export default {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  loading: 'Loading',
  offline: 'Offline',
  remove: 'Remove {{label}}',
  retry: 'Retry',
  step: 'Step {{number}} of {{total}}: {{label}}',
};

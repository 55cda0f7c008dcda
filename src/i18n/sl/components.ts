export default {
  loading: 'Nalaganje',
  offline: 'Brez povezave',
  remove: 'Odstrani: {{label}}',
  step: 'Korak {{number}} od {{total}}: {{label}}',
  dateRange: {
    pick: 'Izberi datume',
    start: 'Od',
    end: 'Do',
    missing: 'Izberi datum.',
    reversed: 'Zadnji dan ne more biti pred prvim.',
  },
};

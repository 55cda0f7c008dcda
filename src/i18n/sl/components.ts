export default {
  loading: 'Nalaganje',
  offline: 'Brez povezave',
  remove: 'Odstrani: {{label}}',
  step: 'Korak {{number}} od {{total}}: {{label}}',
};

export default {
  back: 'Nazaj',
  cancel: 'Prekliči',
  clear: 'Počisti',
  close: 'Zapri',
  loading: 'Nalaganje',
  offline: 'Brez povezave',
  remove: 'Odstrani: {{label}}',
  retry: 'Poskusi znova',
  step: 'Korak {{number}} od {{total}}: {{label}}',
};

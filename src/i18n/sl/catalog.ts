export default {
  styles: {
    title: 'Plesni slogi',
    search: 'Poišči slog',
    selectedCount: 'Izbrano: {{count}}',
    selectAll: 'Izberi vse',
    deselectAll: 'Odznači vse',
    empty: 'Sloga s tem imenom ni. Poskusi s krajšo besedo.',
  },
  cities: {
    title: 'Izberi kraj',
    search: 'Poišči kraj',
    empty: 'Kraja s tem imenom ni. Poskusi z večjim v bližini.',
  },
  family: {
    swing: 'Swing',
    salsa: 'Salsa',
    bachata: 'Bachata',
    kizomba: 'Kizomba',
    partner: 'Tango in drugi plesi v paru',
    ballroom: 'Družabni plesi',
    folk: 'Ljudski plesi',
    street: 'Ulični plesi',
    stage: 'Odrski plesi',
    world: 'Plesi sveta',
    miscellaneous: 'Drugi slogi',
  },
  stylesField: {
    label: 'Plesni slogi',
    placeholder: 'Izberi sloge',
    required: 'Izberi vsaj en slog.',
  },
};

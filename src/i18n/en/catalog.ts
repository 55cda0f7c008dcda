export default {
  styles: {
    title: 'Dance styles',
    search: 'Search styles',
    selectedCount: '{{count}} selected',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    empty: 'No style has that name. Try a shorter word.',
  },
  cities: {
    title: 'Choose a city',
    search: 'Search cities',
    empty: 'No city has that name. Try a larger one nearby.',
  },
  family: {
    swing: 'Swing',
    salsa: 'Salsa',
    bachata: 'Bachata',
    kizomba: 'Kizomba',
    partner: 'Tango and other partner dances',
    ballroom: 'Ballroom',
    folk: 'Folk',
    street: 'Street',
    stage: 'Stage',
    world: 'World',
    miscellaneous: 'More styles',
  },
  stylesField: {
    label: 'Dance styles',
    placeholder: 'Choose styles',
    required: 'Choose at least one style.',
  },
};

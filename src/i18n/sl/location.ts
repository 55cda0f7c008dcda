export default {
  nearMe: 'V bližini',
  locating: 'Iščem lokacijo …',
  chooseCity: 'Izberi kraj',
  anywhere: 'Kjer koli',
  radius: 'Oddaljenost',
  denied: 'Dostop do lokacije je izklopljen. Izberi kraj.',
  unavailable: 'Tvoje lokacije ni bilo mogoče najti. Izberi kraj.',
};

export default {
  nearMe: 'Near me',
  locating: 'Locating…',
  chooseCity: 'Choose a city',
  anywhere: 'Anywhere',
  radius: 'Distance',
  denied: 'Location access is off. Choose a city instead.',
  unavailable: "We couldn't find your location. Choose a city instead.",
};

export default {
  title: 'Odkrij',
  filter: {label: 'Filtriraj dogodke', all: 'Vse', tonight: 'Nocoj', weekend: 'Ta vikend'},
  location: {
    title: 'Kje plešeš?',
    message: 'Poglej dogodke, šole in učitelje v svoji bližini.',
    showEvents: 'Pokaži dogodke',
  },
  newProfiles: 'Nove šole in učitelji',
  empty: 'V tvoji bližini še ni dogodkov – poskusi z Iskanjem.',
  noMatches: {
    tonight: 'Nocoj ni nobenega dogodka.',
    weekend: 'Ta vikend ni nobenega dogodka.',
    type: 'Dogodkov te vrste še ni na sporedu.',
  },
  openSearch: 'Odpri Iskanje',
  changeCity: 'Zamenjaj kraj',
  showAllEvents: 'Pokaži vse dogodke',
};

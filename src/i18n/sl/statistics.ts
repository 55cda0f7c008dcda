export default {
  title: 'Statistika',
  period: {week: '7 dni', fourWeeks: '28 dni', allTime: 'Ves čas'},
  profile: {title: 'Izberi profil', all: 'Vsi profili', unknown: 'En profil'},
  column: {
    event: 'Dogodek',
    viewCount: 'Ogledi',
    followCount: 'Spremljanja',
    registrationCount: 'Rezervacije',
    waitlistCount: 'Čakajoči',
    fillRate: 'Zasedenost',
  },
  presentFigures: 'Čakajoči in zasedenost vedno kažejo trenutno stanje.',
  viewCount_one: '{{count, number}} ogled',
  viewCount_two: '{{count, number}} ogleda',
  viewCount_few: '{{count, number}} ogledi',
  viewCount_other: '{{count, number}} ogledov',
  chart: {
    title: {day: 'Ogledi po dnevih', week: 'Ogledi po tednih', month: 'Ogledi po mesecih'},
    previous: 'Prejšnji stolpec',
    next: 'Naslednji stolpec',
    empty: 'V tem obdobju ni ogledov',
    emptyHint:
      'Ogled štejemo vsakič, ko plesalec odpre tvoj dogodek. Obiski organizatorjev ne štejejo.',
  },
  empty: {
    title: 'Statistike še ni',
    description: 'Objavi dogodek in tukaj poglej njegove oglede, spremljanja in rezervacije.',
    action: 'Nov dogodek',
    showAll: 'Pokaži vse profile',
  },
  signedOut: {
    title: 'Za ogled statistike se prijavi',
    description: 'Ogledi, spremljanja in rezervacije vseh tvojih dogodkov na enem mestu.',
  },
};

export default {
  viewProfile: 'Poglej profil',
  changeTime: 'Spremeni čas',
  preview: 'Predogled',
  teacherMemberHint:
    'Ta profil upravljajo skrbniki šole. Urejaš lahko dogodke, na katerih je naveden tvoj profil.',
  fillRate: 'Zasedenost',
  fill: '{{confirmedCount, number}} od {{capacity, number}}',
  registeredCount_one: '{{count, number}} rezervacija',
  registeredCount_two: '{{count, number}} rezervaciji',
  registeredCount_few: '{{count, number}} rezervacije',
  registeredCount_other: '{{count, number}} rezervacij',
  waitlistCount_one: '{{count, number}} čaka',
  waitlistCount_two: '{{count, number}} čakata',
  waitlistCount_few: '{{count, number}} čakajo',
  waitlistCount_other: '{{count, number}} jih čaka',
  period: {upcoming: 'Prihajajoči', drafts: 'Osnutki', past: 'Pretekli'},
  newProfile: {
    school: 'Studio, klub ali društvo z ekipo',
    teacher: 'Ti kot učitelj, umetnik, DJ ali glasbenik',
  },
  publish: {
    title: 'Želiš objaviti dogodek »{{title}}«?',
    confirm: 'Objavi zdaj',
    wholeSeries: 'Vsi termini bodo objavljeni hkrati.',
  },
  welcome: {
    title: 'Napolni svoje plesišče',
    description:
      'Začni s profilom, ki ga plesalci lahko najdejo in spremljajo. Vzame ti približno minuto.',
    series: 'Objavi celoten tečaj naenkrat',
    registration: 'Sprejemaj rezervacije s čakalnim seznamom',
    changes: 'Obvesti vse, ko se načrti spremenijo',
  },
  empty: {
    action: 'Ustvari dogodek',
    upcoming: {
      title: 'Ni prihajajočih dogodkov',
      description:
        'Objavi plesno uro, delavnico ali plesni večer in obvestili bomo vse, ki te spremljajo.',
    },
    drafts: {
      title: 'Ni osnutkov',
      description: 'Dogodki, ki jih shraniš, kopiraš ali uvoziš, tu počakajo na objavo.',
    },
    past: {
      title: 'Preteklih dogodkov še ni',
      description: 'Ko se dogodek konča, ga lahko tu poiščeš ali kopiraš.',
    },
  },
  signedOut: {
    title: 'Za organiziranje se prijavi',
    description: 'Ustvari profil šole ali učitelja in objavi svoje dogodke.',
  },
};

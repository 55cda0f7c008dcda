export default {
  markAllRead: 'Označi vse kot prebrano',
  unread: 'Neprebrano',
  lastMinute: 'V zadnjem hipu',
  empty: {
    title: 'Obvestil še ni',
    description:
      'Spremljaj dogodke, plesne šole in učitelje, da izveš za spremembe in nove termine.',
  },
  guest: {
    title: 'Ne zamudi nobene spremembe',
    description:
      'Prijavi se, da izveš, ko se termin premakne, se sprosti mesto ali je objavljen nov dogodek.',
  },
  permission: {
    offerTitle: 'Prejemaj potisna obvestila',
    offerMessage: 'Opozorimo te na spremembe in odpovedi.',
    turnOn: 'Vklopi',
    deniedTitle: 'Potisna obvestila so izklopljena',
    deniedMessage: 'Novosti te še vedno čakajo v zavihku Obvestila.',
    deniedInBrowserMessage:
      'Novosti te še vedno čakajo v zavihku Obvestila. Potisna obvestila lahko dovoliš v nastavitvah brskalnika za to stran.',
  },
  channel: {updates: 'Spremembe in sporočila', newEvents: 'Novi dogodki'},
  unsubscribe: {
    title: 'Obvestila po e-pošti',
    action: 'Izklopi',
    openProfile: 'Odpri Profil',
    confirm: {
      title: 'Želiš izklopiti obvestila po e-pošti?',
      description:
        'Spremembe, odpovedi in sporočila organizatorjev te bodo čakali samo v aplikaciji. Kode za prijavo bodo še vedno prihajale po e-pošti.',
    },
    done: {
      title: 'Obvestila po e-pošti so izklopljena',
      description: 'Kadar koli jih lahko znova vklopiš v Profilu.',
    },
    invalidLink: {
      title: 'Ta povezava ne deluje',
      description:
        'Povezava je nepopolna ali pa je potekla. Obvestila po e-pošti lahko izklopiš v Profilu.',
    },
  },
};

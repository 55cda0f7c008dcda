export default {
  danceSchool: 'Plesna šola',
  followers_one: '{{count, number}} spremljevalec',
  followers_two: '{{count, number}} spremljevalca',
  followers_few: '{{count, number}} spremljevalci',
  followers_other: '{{count, number}} spremljevalcev',
  team: 'Ekipa',
  schools: 'Plesne šole',
  upcomingEvents: 'Prihajajoči dogodki',
  noEvents: {
    title: 'Ni prihajajočih dogodkov',
    follow: 'Spremljaj profil in obvestimo te o naslednjem.',
    following: 'Obvestimo te, ko bo objavljen nov.',
    publish: 'Objavi dogodek in obvestimo vse, ki te spremljajo.',
  },
  tools: {edit: 'Uredi', team: 'Ekipa', newEvent: 'Nov dogodek'},
  notFound: {school: 'Te šole ni mogoče najti', teacher: 'Tega učitelja ni mogoče najti'},
  browse: {school: 'Poglej druge šole', teacher: 'Poglej druge učitelje'},
  picker: {
    search: 'Poišči učitelje',
    empty: 'Ni najdenih učiteljev',
    emptyHint: 'Tu so samo učitelji s profilom v aplikaciji Korak. Poskusi z drugim imenom.',
  },
};

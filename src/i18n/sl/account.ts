export default {
  guest: {
    title: 'Naredi naslednji korak',
    description:
      'Spremljaj šole in učitelje, rezerviraj mesto na dogodkih in izvedi za vsako spremembo.',
    signIn: 'Prijava ali nov račun',
  },
  name: {add: 'Dodaj svoje ime', edit: 'Spremeni ime'},
  organizerDescription: 'Objavi dogodke in poglej, kdo pride',
  section: {
    notifications: 'Obvestila',
    language: 'Jezik',
    account: 'Račun',
    about: 'O aplikaciji',
  },
  setting: {
    notifyChanges: 'Spremembe dogodkov',
    notifyNewEvents: 'Novi dogodki profilov, ki jih spremljam',
    notifyByEmail: 'Tudi po e-pošti',
  },
  downloadData: 'Prenesi moje podatke',
  signOut: {
    title: 'Se želiš odjaviti?',
    message:
      'Rezervacije in vse, kar spremljaš, ostanejo v tvojem računu. Za ponovno prijavo ti po e-pošti pošljemo novo kodo.',
  },
  followed: {
    open: 'Šole in učitelji, ki jih spremljam',
    empty: 'Za zdaj še nikogar ne spremljaš',
    description: 'Spremljaj šolo ali učitelja in obvestili te bomo o novih dogodkih.',
    findSchools: 'Poišči šole',
    findTeachers: 'Poišči učitelje',
    signedOut: 'Prijavi se in poglej, koga spremljaš',
  },
  deletion: {
    open: 'Izbriši račun',
    introduction: 'Račun {{email}} bomo takoj izbrisali. Tega ni mogoče razveljaviti.',
    signedOut:
      'Če želiš izbrisati svoj račun Korak, se najprej prijavi z njegovim e-poštnim naslovom. Izbris velja takoj in ga ni mogoče razveljaviti.',
    summary: 'Kaj izgubiš',
    item: {
      account: {title: 'Račun', description: 'Ime, e-poštni naslov, nastavitve in obvestila.'},
      registrations: {
        title: 'Rezervacije',
        description: 'Tvoja mesta dobijo naslednji na čakalnem seznamu.',
      },
      follows: {title: 'Vse, kar spremljaš', description: 'Dogodke, šole in učitelje.'},
      profiles: {
        title: 'Učiteljske profile in vloge v ekipah',
        description:
          'Prihajajoče dogodke, ki jih organizirajo tvoji profili, odpovemo. Dogodki in fotografije šol ostanejo.',
      },
    },
    soleAdmin: {
      title_one: '{{count}} šola nima drugega skrbnika',
      title_two: '{{count}} šoli nimata drugega skrbnika',
      title_few: '{{count}} šole nimajo drugega skrbnika',
      title_other: '{{count}} šol nima drugega skrbnika',
      message: 'Najprej dodaj še enega skrbnika ali pa šolo izbriši v razdelku Za organizatorje.',
      openTeam: 'Odpri ekipo',
    },
    events: {
      title_one: 'Odpovedali bomo {{count, number}} prihajajoči dogodek',
      title_two: 'Odpovedali bomo {{count, number}} prihajajoča dogodka',
      title_few: 'Odpovedali bomo {{count, number}} prihajajoče dogodke',
      title_other: 'Odpovedali bomo {{count, number}} prihajajočih dogodkov',
      message: 'Obvestili bomo vse, ki imajo rezervacijo ali dogodek spremljajo.',
    },
    downloadHint: 'Pred izbrisom si shrani kopijo.',
    submit: 'Izbriši moj račun',
    confirm: {
      title: 'Želiš izbrisati račun?',
      message: 'Pozneje ga ne bo mogoče obnoviti.',
      submit: 'Da, izbriši',
    },
    done: {
      title: 'Tvoj račun je izbrisan',
      description: 'Hvala za ples. Po dogodkih lahko še naprej brskaš brez računa.',
    },
  },
};

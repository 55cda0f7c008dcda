export default {
  you: 'Ti',
  status: {pending: 'Čaka na prijavo', active: 'V ekipi'},
  section: {
    pending: {
      title: 'Povabljeni',
      hint: 'Ekipi se pridružijo, ko se prvič prijavijo s tem naslovom.',
    },
    active: {title: 'Člani', hint: 'Člani s profilom učitelja so prikazani na strani šole.'},
  },
  roleDescription: {
    teacher: 'Ureja dogodke, pri katerih sodeluje.',
    admin: 'Upravlja profil, ekipo in vse dogodke.',
  },
  invite: {
    subtitle: 'Povabi učitelja ali skrbnika',
    role: 'Vloga',
    submit: 'Pošlji povabilo',
    done: {pending: 'Povabilo je poslano', active: 'Oseba je dodana v ekipo'},
  },
  promote: {
    action: 'Nastavi kot skrbnika',
    title: 'Želiš dodeliti vlogo skrbnika?',
    message:
      'Oseba {{email}} bo lahko uredila ali izbrisala šolo ter upravljala ekipo in vse dogodke.',
    confirm: 'Dodeli vlogo',
    done: 'Nova vloga: skrbnik',
  },
  demote: {
    action: 'Nastavi kot učitelja',
    title: 'Želiš dodeliti vlogo učitelja?',
    message:
      'Oseba {{email}} ne bo več upravljala šole in ekipe. Še vedno bo lahko urejala dogodke, ki jih je ustvarila ali je na njih navedena.',
    confirm: 'Dodeli vlogo',
    done: 'Nova vloga: učitelj',
  },
  demoteSelf: {
    action: 'Odstopi kot skrbnik',
    title: 'Želiš odstopiti kot skrbnik?',
    message: 'V ekipi ostaneš kot učitelj. Vlogo skrbnika ti lahko vrne le drug skrbnik.',
    confirm: 'Odstopi',
    done: 'V tej šoli imaš zdaj vlogo učitelja',
  },
  remove: {
    action: 'Odstrani iz ekipe',
    title: 'Želiš odstraniti člana?',
    message:
      'Oseba {{email}} ne bo več navedena na prihajajočih dogodkih šole. Dogodki, ki jih je ustvarila, ostanejo šoli.',
    confirm: 'Odstrani',
    done: 'Oseba je odstranjena iz ekipe',
  },
  withdraw: {
    action: 'Umakni povabilo',
    title: 'Želiš umakniti povabilo?',
    message: 'Oseba {{email}} se ob prijavi ne bo pridružila ekipi.',
    confirm: 'Umakni',
    done: 'Povabilo je umaknjeno',
  },
  leave: {
    action: 'Zapusti šolo',
    title: 'Želiš zapustiti šolo?',
    message:
      '{{school}} obdrži tvoje dogodke, tvoj profil pa na prihajajočih ne bo več naveden. Za vrnitev potrebuješ novo povabilo.',
    confirm: 'Zapusti',
    done: 'Nisi več v ekipi te šole',
  },
};

export default {
  newTitle: {school: 'Nova plesna šola', teacher: 'Nov profil učitelja'},
  editTitle: 'Uredi profil',
  create: 'Ustvari profil',
  created: 'Profil je ustvarjen',
  saved: 'Profil je shranjen',
  sections: {location: 'Kje te najdejo', about: 'Predstavitev'},
  name: {school: 'Ime šole', teacher: 'Ime'},
  role: 'Vloga',
  photo: {
    label: 'Fotografija (neobvezno)',
    placeholder: 'Brez fotografije plesalci vidijo začetnice.',
  },
  bio: {
    label: 'Opis (neobvezno)',
    school: 'Kaj šola uči, komu je namenjena in kako poteka prvi obisk',
    teacher: 'Tvoje izkušnje in kaj lahko plesalci pričakujejo',
  },
  deletion: {
    action: 'Izbriši profil',
    title: 'Želiš izbrisati profil »{{name}}«?',
    futureEvents_one:
      'Odpovedan bo {{count, number}} prihajajoči dogodek, udeleženci pa bodo obveščeni.',
    futureEvents_two:
      'Odpovedana bosta {{count, number}} prihajajoča dogodka, udeleženci pa bodo obveščeni.',
    futureEvents_few:
      'Odpovedani bodo {{count, number}} prihajajoči dogodki, udeleženci pa bodo obveščeni.',
    futureEvents_other:
      'Odpovedanih bo {{count, number}} prihajajočih dogodkov, udeleženci pa bodo obveščeni.',
    noFutureEvents: 'Ta profil nima prihajajočih dogodkov.',
    permanent: 'Tega ni mogoče razveljaviti.',
    keep: 'Obdrži profil',
    done: 'Profil je izbrisan',
  },
  forbidden: {
    title: 'Tega profila ne moreš urejati',
    school: 'Urejajo ga lahko samo skrbniki šole.',
    teacher: 'Ureja ga lahko samo lastnik.',
  },
};

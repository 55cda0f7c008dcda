export default {
  apps: {
    google: 'Google Koledar',
    outlook: 'Outlook',
    apple: 'Apple Koledar',
    meetup: 'Meetup',
    wordpress: 'WordPress',
  },
  feed: {
    title: 'Naroči se na koledar',
    description:
      'Novi dogodki, spremembe in odpovedi se prenesejo sami. Nekateri koledarji jih pokažejo šele naslednji dan.',
    calendarApp: 'Tvoj koledar',
    calendarAppHint: 'Apple Koledar, Outlook in drugi',
    googleHint: 'Odpre se v brskalniku',
    shareLink: 'Deli ali kopiraj povezavo',
    shareLinkHint: 'Za drugo aplikacijo ali napravo',
  },
  subscription: {
    title: 'Poveži s koledarjem',
    subtitle: 'Moji dogodki ob tvojih drugih načrtih',
    complete: {
      title: 'Vsi tvoji dogodki',
      hint: 'Vse, kar rezerviraš ali spremljaš. Čakalni seznam je posebej označen.',
    },
    current: {
      title: 'Tudi spremembe',
      hint: 'Novi časi in odpovedi se prenesejo, ko se tvoj koledar osveži.',
    },
    private: {
      title: 'Samo zate',
      hint: 'Deluje prek skrivne povezave, ki jo lahko kadar koli onemogočiš.',
    },
    create: 'Ustvari povezavo',
    privacy: 'Vsak, ki ima to povezavo, vidi tvoje dogodke, zato jo obdrži zase.',
  },
  revoke: {
    action: 'Onemogoči povezavo',
    title: 'Želiš onemogočiti povezavo?',
    message:
      'Koledarji, ki jo uporabljajo, se ne bodo več posodabljali. Pozneje lahko ustvariš novo.',
    confirm: 'Onemogoči',
    success: 'Povezava je onemogočena',
  },
  file: {
    choose: 'Izberi datoteko koledarja',
    hint: 'Datoteka .ics, velika do {{limit}} MB.\nUvozimo naslednjih 12 mesecev.',
    change: 'Izberi drugo datoteko',
    required: 'Izberi datoteko za uvoz.',
    isArchive: 'Arhiv najprej razširi, nato izberi datoteko .ics v njem.',
    tooLarge: 'Datoteka je večja od {{limit}} MB. Izvozi krajše obdobje.',
  },
  help: {
    open: 'Kje dobim to datoteko?',
    title: 'Izvozi svoj koledar',
    subtitle: 'Najlažje gre na računalniku.',
    steps: {
      google:
        'Odpri Nastavitve › Uvoz in izvoz › Izvozi. Preneseni arhiv razširi in vzemi datoteko .ics svojega koledarja.',
      outlook:
        'Odpri Nastavitve › Koledar › Koledarji v skupni rabi, objavi koledar in odpri povezavo ICS. V klasičnem Outlooku izberi Datoteka › Shrani koledar.',
      apple: 'Na Macu označi koledar in izberi Datoteka › Izvozi › Izvozi.',
      meetup: 'Naslovu strani svoje skupine dodaj /events/ical in datoteka se prenese.',
      wordpress: 'Na strani z dogodki poišči »Izvozi datoteko .ics« ali »iCal«.',
    },
  },
  form: {
    defaults: 'Za vse uvožene dogodke',
    defaultsHint: 'Vsak osnutek lahko pred objavo še spremeniš.',
    cityHint: 'Velja tudi kot prizorišče dogodkov brez lokacije.',
    submit: 'Pokaži predogled',
  },
  preview: {
    title: 'Predogled',
    eventCount_one: '{{count, number}} dogodek',
    eventCount_two: '{{count, number}} dogodka',
    eventCount_few: '{{count, number}} dogodki',
    eventCount_other: '{{count, number}} dogodkov',
    dateCount_one: '{{count, number}} termin',
    dateCount_two: '{{count, number}} termina',
    dateCount_few: '{{count, number}} termini',
    dateCount_other: '{{count, number}} terminov',
    tabs: {items: 'Za uvoz ({{total, number}})', skippedEntries: 'Izpuščeno ({{total, number}})'},
    total: '{{total, number}}',
    untitled: 'Brez naslova',
    emptyTitle: 'Ni česa uvoziti',
    allSkipped: 'Vsi vnosi v tej datoteki so izpuščeni. Razlogi so spodaj.',
    noEntries: 'V tem koledarju ni dogodkov.',
    submit_one: 'Ustvari {{count}} osnutek',
    submit_two: 'Ustvari {{count}} osnutka',
    submit_few: 'Ustvari {{count}} osnutke',
    submit_other: 'Ustvari {{count}} osnutkov',
  },
  warnings: {
    occurrences_truncated: 'Ponavlja se tudi po teh terminih. Naslednje dodaš s poznejšim uvozom.',
    unknown_time_zone:
      'Časovnega pasu ne poznamo, zato velja pas koledarja ali kraja. Preveri ure.',
    text_truncated: 'Del besedila je predolg in bo skrajšan.',
  },
  skipReasons: {
    already_imported: {title: 'Že uvoženo', hint: 'Morebitne spremembe vnesi v Koraku.'},
    cancelled: {title: 'Odpovedano', hint: 'Odpovedani dogodki ali posamezni termini.'},
    private: {title: 'Zasebno', hint: 'Za uvoz jih v svojem koledarju označi kot javne.'},
    past: {title: 'Že mimo', hint: 'Nimajo prihajajočih terminov.'},
    too_far_ahead: {title: 'Čez več kot 12 mesecev', hint: 'Uvoz ponovi, ko bo datum bližje.'},
    invalid_title: {
      title: 'Naslov manjka ali je prekratek',
      hint: 'Naslov mora imeti vsaj 3 znake.',
    },
    invalid_time: {
      title: 'Neberljiv datum ali ura',
      hint: 'V svojem koledarju preveri začetek in konec.',
    },
    invalid_recurrence: {title: 'Nepodprto ponavljanje', hint: 'V Koraku jih ustvari kot serijo.'},
    invalid_text: {
      title: 'Neberljivo besedilo',
      hint: 'Koledar izvozi znova ali datoteko shrani kot UTF-8.',
    },
    duration_too_long: {title: 'Daljše od 31 dni', hint: 'V Koraku jih ustvari kot serijo.'},
    repeats_too_often: {
      title: 'Prepogosto ponavljanje',
      hint: 'Dogodek se lahko ponovi največ enkrat na dan.',
    },
  },
  result: {
    title_one: '{{count}} osnutek je pripravljen',
    title_two: '{{count}} osnutka sta pripravljena',
    title_few: '{{count}} osnutki so pripravljeni',
    title_other: '{{count}} osnutkov je pripravljenih',
    description: 'Plesalci ne vidijo ničesar, dokler ne objaviš.',
    publish: 'Objavi zdaj',
    review: 'Preglej osnutke',
    registrationHint:
      'Uvoženi dogodki so brez rezervacij. Odpreš jih z urejanjem dogodka, pred objavo ali po njej.',
  },
  publish: {
    title_one: 'Želiš objaviti {{count}} dogodek?',
    title_two: 'Želiš objaviti {{count}} dogodka?',
    title_few: 'Želiš objaviti {{count}} dogodke?',
    title_other: 'Želiš objaviti {{count}} dogodkov?',
    message:
      'Vsi termini postanejo javni, vsak, ki te spremlja, pa dobi eno obvestilo. Tega ni mogoče razveljaviti.',
    confirm: 'Objavi',
    success_one: '{{count}} dogodek je objavljen',
    success_two: '{{count}} dogodka sta objavljena',
    success_few: '{{count}} dogodki so objavljeni',
    success_other: '{{count}} dogodkov je objavljenih',
  },
};

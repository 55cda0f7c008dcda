export default {
  privacy: {
    headline: 'Samo tisto, kar potrebuješ za ples',
    introduction:
      'Korak nima oglasov, sledilnikov ali piškotkov in tvojih podatkov ne prodajamo. Brskaš lahko tudi brez računa.',
    account: {
      title: 'Tvoj račun',
      body: `Hranimo tvoj e-poštni naslov, ime, jezik in nastavitve obvestil, kaj spremljaš in blokiraš, tvoja obvestila ter zasebno povezavo do koledarja. Potrebujemo jih za izvajanje storitve in jih hranimo, dokler računa ne izbrišeš.
Prijava velja 180 dni ali do odjave.`,
    },
    registrations: {
      title: 'Tvoje rezervacije',
      body: `Rezervacija vsebuje vpisano ime, ime soplesalca ali soplesalke, plesno vlogo ter čas soglasja, potrditve in prihoda. Hranimo jo do izbrisa računa, tudi če jo prekličeš.
S tvojim soglasjem te podatke vidijo in lahko izvozijo organizatorji in navedeni učitelji dogodka. Tvojega e-poštnega naslova ne vidijo.`,
    },
    publishing: {
      title: 'Kar objaviš',
      body: `Profili, objavljeni dogodki in njihove fotografije so javni, tudi za iskalnike. Iz vsake fotografije odstranimo lokacijo in druge skrite podatke. Ko ni več v uporabi, jo v približno enem dnevu izbrišemo.
Skrbniki šole vidijo naslove, povabljene v ekipo. Povabilo ostane, dokler ga skrbnik ne odstrani.`,
    },
    location: {
      title: 'Lokacija in iskanje',
      body: `Za lokacijo vprašamo le, ko jo želiš uporabiti. Pri iskanju jo zaokrožimo na približno 100 metrov, strežnik pa ne shrani ne nje ne iskanega besedila. Točka, ki jo dodaš dogodku ali profilu, je natančna in javna.
Organizatorji vidijo število ogledov dogodka po dnevih, nikoli pa, kdo si ga je ogledal.`,
    },
    device: {
      title: 'V tvoji napravi',
      body: `Aplikacija si zapomni prijavo, podatke o računu, jezik in območje iskanja. Za uporabo brez povezave shrani tudi tvoje dogodke ter zadnjih 50 odprtih dogodkov in profilov.
Odjava odstrani prijavo, podatke o računu in te shranjene strani.`,
    },
    security: {
      title: 'Skrb za varnost',
      body: `Enkratna koda velja 10 minut. Zaradi preprečevanja zlorab približno en dan hranimo e-poštni naslov in naslov IP, s katerega je bila zahtevana. V dnevnikih zahtev ni imen, naslovov ali lokacij.
Ko nas opozoriš na neprimerno vsebino, vidimo opozorilo in tvoj e-poštni naslov. Avtor vsebine ne vidi ničesar od tega.`,
    },
    providers: {
      title: 'Kdo še obdeluje podatke',
      body: `Podatke za nas obdelujejo ponudniki, ki gostijo naš strežnik, hranijo fotografije in dostavljajo e-pošto. Obvestila prihajajo neposredno z našega strežnika.
Če odpreš zemljevid, deliš povezavo ali se naročiš na koledar, veljajo pravila tiste aplikacije.`,
    },
    deletion: {
      title: 'Ko izbrišeš račun',
      body: `Račun, rezervacije, spremljanja, obvestila in učiteljske profile izbrišemo takoj, iz dnevnih varnostnih kopij pa izginejo po 7 dneh.
Šole, objavljeni dogodki, sporočila udeležencem in opozorila na neprimerno vsebino ostanejo, vendar brez povezave s tvojim računom.`,
    },
    rights: {
      title: 'Tvoje pravice',
      body: `V Profilu lahko popraviš ime, preneseš svoje podatke in izbrišeš račun. Za vse drugo, na primer preklic soglasja ali ugovor obdelavi, nam piši.
Pritožiš se lahko tudi pri nadzornem organu za varstvo podatkov. V Sloveniji je to Informacijski pooblaščenec.`,
    },
  },
  terms: {
    headline: 'Pravila našega plesišča',
    introduction:
      'Z uporabo Koraka sprejemaš te pogoje njegovega upravljavca, ki je naveden na koncu strani.',
    service: {
      title: 'Kaj je Korak',
      body: `Korak je brezplačna storitev za iskanje in objavo plesnih dogodkov ter rezervacijo mest. Organizatorji dogodke izvajajo sami ter odgovarjajo zanje in za svoje objave.
Plačil ne sprejemamo. Cene in vračila urejaš z organizatorjem.`,
    },
    account: {
      title: 'Tvoj račun',
      body: `Uporabi svoj e-poštni naslov in enkratnih kod ne deli z drugimi. Če še nimaš 16 let, naj mesto zate rezervira starš ali skrbnik.
Račun lahko kadar koli izbrišeš.`,
    },
    registering: {
      title: 'Ko rezerviraš mesto',
      body: `Ena rezervacija je eno mesto, zato v paru rezervira vsak zase. Mesto na čakalnem seznamu še ni potrjeno. Če ne moreš priti, rezervacijo prekliči, da mesto dobi kdo drug.
Organizator lahko dogodek spremeni ali odpove in prekliče rezervacijo.`,
    },
    publishing: {
      title: 'Ko objavljaš',
      body: `Objavljaj le resnične dogodke in profile, ki jih smeš zastopati, ter jih posodabljaj. Podatke udeležencev uporabljaj samo za izvedbo dogodka.
Besedila in fotografije ostanejo tvoji. Potrjuješ, da jih smeš uporabiti, in nam dovoljuješ, da jih hranimo, pomanjšamo ter prikazujemo v Koraku in povezavah nanj.`,
    },
    prohibited: {
      title: 'Kaj ni dovoljeno',
      body: `Ne dopuščamo nadlegovanja, sovraštva, groženj, spolno nazorne ali nezakonite vsebine, prevar, neželenih sporočil, izdajanja za drugo osebo ali oviranja storitve.`,
    },
    moderation: {
      title: 'Neprimerna vsebina in blokiranje',
      body: `V meniju na vrhu strani nas lahko opozoriš na kateri koli dogodek ali profil, profil pa lahko tudi blokiraš.
Opozorila pregledamo. Ob kršitvi pogojev lahko vsebino skrijemo ali račun onemogočimo. Če meniš, da smo se zmotili, nam piši.`,
    },
    availability: {
      title: 'Razpoložljivost in spremembe',
      body: `Ne moremo jamčiti, da bo Korak vedno na voljo ali da bo vsako obvestilo prispelo pravočasno, zato dogodek preveri pred odhodom.
Če se pogoji spremenijo, bodo novi objavljeni tukaj. Nič v njih ne omejuje tvojih zakonskih pravic.`,
    },
  },
  credits: {
    headline: 'Zgrajeno na odprtih virih',
    introduction: 'Hvala vsem, ki delijo delo, na katerem stoji Korak.',
    places:
      'Kraji, koordinate in časovni pasovi so iz zbirke GeoNames. Uporabljamo izbor njenih podatkov.',
    font: 'Pisava. Copyright 2020 The Plus Jakarta Sans Project Authors.',
    icons: 'Ikone skupine Pictogrammers.',
    website: 'Spletna stran',
    websiteLabel: 'Spletna stran: {{name}}',
  },
  operator: {
    title: 'Kdo upravlja Korak',
    failed: 'Kontaktnih podatkov ni bilo mogoče naložiti.',
  },
  deleteAccount: 'Izbriši račun',
};

export default {
  sessionExpired: 'Tvoja seja je potekla. Za nadaljevanje se znova prijavi.',
  email: {
    title: 'Prijava v Korak',
    description: 'Po e-pošti ti pošljemo enkratno kodo. Še nimaš računa? Ustvariš ga z isto kodo.',
    label: 'E-poštni naslov',
    placeholder: 'ime@example.com',
    submit: 'Pošlji kodo',
    rateLimited: 'Zahtevanih je bilo preveč kod. Uporabi zadnjo ali poskusi znova pozneje.',
    enterCode: 'Kodo že imam',
    agreement: 'Z nadaljevanjem sprejemaš pogoje. Na strani o zasebnosti piše, kaj hranimo.',
    terms: 'Pogoji uporabe',
    privacy: 'Zasebnost',
  },
  code: {
    title: 'Preveri e-pošto',
    description: 'Na naslov <address/> smo poslali 6-mestno kodo. Velja 10 minut.',
    label: 'Enkratna koda',
    resend: 'Pošlji novo kodo',
    resendIn: 'Nova koda čez {{time}}',
    resent: 'Poslali smo ti novo kodo.',
    changeEmail: 'Spremeni naslov',
  },
  name: {
    title: 'Kako ti je ime?',
    description: 'Organizatorji ga vidijo ob tvoji rezervaciji. Pozneje ga lahko spremeniš.',
    label: 'Tvoje ime',
  },
};

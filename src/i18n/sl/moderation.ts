export default {
  report: {
    event: 'Opozori na neprimeren dogodek',
    profile: 'Opozori na neprimeren profil',
    reason: 'Kaj je narobe?',
    comment: 'Podrobnosti (neobvezno)',
    confidentiality: 'Avtor ne izve, od koga je opozorilo.',
    send: 'Pošlji v pregled',
    sent: 'Hvala za opozorilo. Vsebino bomo pregledali.',
  },
  reason: {
    spam: 'Neželena vsebina ali prevara',
    misleading: 'Napačni ali zavajajoči podatki',
    offensive: 'Žaljivo, sovražno ali nezakonito',
    impersonation: 'Izdaja se za nekoga drugega',
    other: 'Nekaj drugega',
  },
  block: {
    action: 'Blokiraj',
    confirmTitle: 'Želiš blokirati profil »{{name}}«?',
    confirmMessage:
      'Njegovi dogodki in obvestila bodo skriti, razen za dogodke, kjer imaš rezervacijo. Profil o tem ne bo obveščen.',
    done: 'Blokirano: {{name}}',
  },
  unblock: {
    action: 'Odblokiraj',
    label: 'Odblokiraj: {{name}}',
    done: 'Odblokirano: {{name}}',
  },
  banner: {
    title: 'Ta profil je blokiran',
    message: 'Njegovih dogodkov in obvestil ne vidiš.',
  },
  blocked: {
    emptyTitle: 'Nimaš blokiranih profilov',
    emptyDescription: 'Šolo ali učitelja blokiraš v meniju na vrhu profila.',
    signIn: 'Prijavi se za ogled blokiranih profilov',
  },
};

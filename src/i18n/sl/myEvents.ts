export default {
  period: 'Obdobje',
  discoverEvents: 'Odkrij dogodke',
  empty: {
    upcoming: 'Spremljaj dogodek ali rezerviraj mesto in prikazal se bo tukaj.',
    past: 'Ko se tvoji dogodki končajo, jih najdeš tukaj.',
  },
  signedOut: {
    title: 'Za ogled svojih dogodkov se prijavi',
    description: 'Vse, kar spremljaš ali rezerviraš, na enem mestu. Tudi brez povezave.',
  },
};

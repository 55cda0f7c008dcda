export const MARIBOR = {city: 'Maribor', lat: 46.5547, lng: 15.6467};

export const LONG_USER = 'maksimilijana.podgorsek-zupancic';
export const LONG_TITLE =
  'Mednarodni zimski festival družabnih plesov z delavnicami, tekmovanjem, živo glasbo in plesom do jutra za vse generacije';
export const LONG_SCHOOL_NAME =
  'Kulturno-umetniško društvo za sodobne in družabne plese Spodnje Podravje';

const MANY_STYLES = ['salsa', 'bachata', 'kizomba', 'west-coast-swing', 'argentine-tango', 'blues'];

// Stage lights. The white top is the worst background for the buttons that float over a cover.
const PHOTO_HTML = `<body style="margin: 0; height: 100vh; background:
  radial-gradient(circle at 25% 55%, #ffd27acc, transparent 22%),
  radial-gradient(circle at 72% 62%, #ff5d8fcc, transparent 28%),
  linear-gradient(#fff 15%, #f3a45c 45%, #27124d)">`;

async function uploadPhoto(browser, serverUrl, user) {
  const page = await browser.newPage({viewport: {width: 1600, height: 1200}});
  await page.setContent(PHOTO_HTML);
  const response = await page.request.post(`${serverUrl}/api/v1/photos`, {
    headers: {Authorization: `Bearer ${user.token}`},
    multipart: {
      file: {
        name: 'stage.jpg',
        mimeType: 'image/jpeg',
        buffer: await page.screenshot({type: 'jpeg'}),
      },
    },
    failOnStatusCode: true,
  });
  const {url} = await response.json();
  await page.close();
  return url;
}

/** Adds the extremes and states that the seed lacks, outside the area that Discover shows. */
export async function createExtraData({api, browser, serverUrl}) {
  const organizer = await api.signIn(
    `${LONG_USER}@example.org`,
    'Maksimilijana Podgoršek Zupančič',
  );
  const photoUrl = await uploadPhoto(browser, serverUrl, organizer);
  const school = await organizer.createSchool({
    ...MARIBOR,
    name: LONG_SCHOOL_NAME,
    styles: MANY_STYLES,
    bio: 'Plešemo od leta 1987, v treh dvoranah in na vsakem trgu, ki nas sprejme. '.repeat(8),
    websiteUrl: 'https://kulturno-umetnisko-drustvo-spodnje-podravje.example.org',
    photoUrl,
  });
  const publishEvent = fields =>
    organizer.publishEvent({...MARIBOR, venue: 'Dvorana Union', schoolId: school.id, ...fields});

  const longEvent = await publishEvent({
    title: LONG_TITLE,
    type: 'festival',
    level: 'advanced',
    styles: MANY_STYLES,
    startAt: '2027-01-29T18:00',
    endAt: '2027-02-01T12:00',
    venue: 'Velika dvorana Narodnega doma, vhod z dvoriščne strani',
    address: 'Ulica kneza Koclja 9, drugo nadstropje',
    priceText: 'Celoten vikend 165 €, samo zabave 70 €, študenti in upokojenci 20 % ceneje',
    websiteUrl: school.websiteUrl,
    capacity: 5000,
    roleRequired: true,
    coverUrl: photoUrl,
  });
  await organizer.registerForEvent(longEvent, {
    attendeeName: 'Maksimilijana Podgoršek Zupančič',
    partnerName: 'Aleksander Frančišek Vodopivec Kovačič',
    danceRole: 'follower',
  });
  await publishEvent({title: 'Zaprta vaja', regClosesAt: '2027-01-08T12:00'});
  await publishEvent({title: 'Odprta vaja'});
  await publishEvent({title: 'Tedenska vaja', recurrence: {rule: 'weekly', until: '2027-02-13'}});
  await organizer.registerForEvent(await publishEvent({title: 'Zasebna ura', capacity: 1}));

  const blockingUser = await api.signIn('bor@example.org', 'Bor Lesjak');
  await blockingUser.sendRequest('POST', '/me/blocks', {profileId: school.id});
}

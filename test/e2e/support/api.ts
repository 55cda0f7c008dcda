const LJUBLJANA = {city: 'Ljubljana', lat: 46.05108, lng: 14.50513};

const DEFAULT_EVENT = {
  ...LJUBLJANA,
  title: 'Swingout clinic',
  type: 'workshop',
  level: 'all',
  styles: ['lindy-hop'],
  startAt: '2027-01-16T11:00',
  endAt: '2027-01-16T14:00',
  timeZone: 'Europe/Ljubljana',
  venue: 'Studio Ritem',
  registrationOpen: true,
};

async function sendJson(method, url, body, token) {
  const response = await fetch(url, {
    method,
    headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

function createUser(serverUrl, email, token) {
  const sendRequest = (method, path, body) =>
    sendJson(method, `${serverUrl}/api/v1${path}`, body, token);
  const createSchool = fields =>
    sendRequest('POST', '/schools', {
      ...LJUBLJANA,
      name: 'Studio Ritem',
      styles: ['lindy-hop'],
      ...fields,
    });
  const createTeacher = fields =>
    sendRequest('POST', '/teachers', {
      ...LJUBLJANA,
      name: 'Tilen Kos',
      styles: ['lindy-hop'],
      ...fields,
    });
  const registerForEvent = (event, fields) =>
    sendRequest('POST', `/events/${event.id}/registrations`, {
      attendeeName: 'Test Dancer',
      hasConsent: true,
      ...fields,
    });

  /** Without `schoolId` or `teacherIds` in `fields`, a new school hosts the event. */
  async function createDraft(fields = {}) {
    const host = fields.schoolId || fields.teacherIds ? {} : {schoolId: (await createSchool()).id};
    return sendRequest('POST', '/events', {...DEFAULT_EVENT, ...host, ...fields});
  }

  async function publishEvent(fields) {
    const draft = await createDraft(fields);
    return sendRequest('POST', `/events/${draft.id}/publish`);
  }

  return {
    email,
    token,
    sendRequest,
    createSchool,
    createTeacher,
    createDraft,
    publishEvent,
    registerForEvent,
  };
}

/** Arranges a test's starting state over HTTP. */
export function createApi(serverUrl) {
  const listMail = email =>
    sendJson('GET', `${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`);

  return {
    async signIn(email, displayName) {
      const {token} = await sendJson('POST', `${serverUrl}/dev/sessions`, {email, displayName});
      return createUser(serverUrl, email, token);
    },
    listMail,
    readCode: async email => (await listMail(email)).at(-1).subject.match(/\d{6}/)[0],
    setClock: now => sendJson('PUT', `${serverUrl}/dev/clock`, {now}),
  };
}

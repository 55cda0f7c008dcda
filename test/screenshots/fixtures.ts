import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test as base} from '@playwright/test';
import {createInstance} from 'i18next';
import en from '../../src/i18n/en';
import sl from '../../src/i18n/sl';
import {createApi} from '../e2e/support/api';
import {startDevServer} from '../e2e/support/devServer';
import {UNIQUE_ORGANIZER, UNIQUE_USER, type ScreenState} from './catalog/screenState';
import {createExtraData, MARIBOR} from './extraData';

const SATURDAY_EVENING = '2027-01-09T18:04:00+01:00';
const LJUBLJANA = {kind: 'city', name: 'Ljubljana', lat: 46.05108, lng: 14.50513};

/** Replaces `{name}` in `path` with the id of the event or profile that has this name. */
async function resolvePath(path, api) {
  const name = path.match(/\{(.+)\}/)?.[1];
  if (!name) {
    return path;
  }
  const {sendRequest} = await api.signIn('nika@example.org');
  const lists = await Promise.all(
    [
      `/events?q=${name}`,
      `/schools?q=${name}`,
      `/teachers?q=${name}`,
      '/me/managed-events?period=drafts',
      '/me/managed-events?period=past',
    ].map(listPath => sendRequest('GET', listPath)),
  );
  const {id} = lists
    .flatMap(list => list.items.map(item => item.event ?? item))
    .find(item => (item.title ?? item.name) === name);
  return path.replace(`{${name}}`, id);
}

async function createSession(api, localPart, language) {
  const isUnique = localPart === UNIQUE_USER || localPart === UNIQUE_ORGANIZER;
  const email = `${isUnique ? randomUUID() : localPart}@example.org`;
  const user = await api.signIn(email, 'Lana Novak');
  await user.sendRequest('PATCH', '/me', {language});
  if (localPart === UNIQUE_ORGANIZER) {
    await user.createTeacher({...MARIBOR, name: 'Lana Novak'});
  }
  return {'korak.token': user.token};
}

export const test = base.extend({
  language: ['en', {option: true}],

  // Seeding is slow, so the states of a worker share a server and leave the seeded data unchanged.
  server: [
    async ({browser}, provide) => {
      const dataDirectory = await mkdtemp(join(tmpdir(), 'korak-screenshots-'));
      const {url, stop} = await startDevServer({
        dataDirectory,
        isSeeded: true,
        startTime: SATURDAY_EVENING,
      });
      const api = createApi(url);
      try {
        await createExtraData({api, browser, serverUrl: url});
        await provide({url, api});
      } finally {
        await stop();
        await rm(dataDirectory, {recursive: true});
      }
    },
    {scope: 'worker'},
  ],

  t: async ({language}, provide) =>
    provide(await createInstance().init({resources: {en, sl}, lng: language, defaultNS: 'common'})),

  openState: ({page, server, language, t}, provide) =>
    provide(async ({path, user, origin = LJUBLJANA, network, steps = []}: ScreenState) => {
      await server.api.setClock(SATURDAY_EVENING);
      await page.clock.setSystemTime(SATURDAY_EVENING);
      await page.addInitScript(entries => Object.assign(localStorage, entries), {
        'korak.cache.searchArea': JSON.stringify({origin, radiusKm: 50}),
        ...(user && (await createSession(server.api, user, language))),
      });
      await network?.(page);
      await page.goto(server.url + (await resolvePath(path, server.api)));
      await page.getByRole('main').waitFor();
      for (const step of steps) {
        await step(page, t);
      }
    }),
});

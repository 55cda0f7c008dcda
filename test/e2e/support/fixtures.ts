import {test as base, expect} from '@playwright/test';
import {createApi} from './api';
import {startDevServer} from './devServer';

/** The clocks of the server and of every browser start on this Monday morning. */
export const START_TIME = '2027-01-11T10:00:00+01:00';

export const test = base.extend({
  isSeeded: [false, {option: true}],

  serverUrl: async ({isSeeded}, provide) => {
    const server = await startDevServer({isSeeded, startTime: START_TIME});
    await provide(server.url);
    await server.stop();
  },

  api: ({serverUrl}, provide) => provide(createApi(serverUrl)),

  /** Opens `path` in a new browser context, as `user` or as a guest. An uncaught page error fails the test. */
  openApp: async ({browser, serverUrl}, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (path, {user, ...contextOptions} = {}) => {
      const localStorage = user ? [{name: 'korak.token', value: user.token}] : [];
      const context = await browser.newContext({
        baseURL: serverUrl,
        storageState: {cookies: [], origins: [{origin: serverUrl, localStorage}]},
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error().message));
      await context.clock.setSystemTime(START_TIME);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};

import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test as base, expect} from '@playwright/test';
import {createApi} from './api';
import {startDevServer} from './devServer';

/** The clocks of the server and of every browser start on this Monday morning. */
export const START_TIME = '2027-01-11T10:00:00+01:00';

function throwOnPolicyViolation() {
  document.addEventListener('securitypolicyviolation', event => {
    throw new Error(
      `Content security policy: ${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
    );
  });
}

export const test = base.extend({
  isSeeded: [false, {option: true}],

  /** With null, browsers keep the system clock. */
  browserStartTime: [START_TIME, {option: true}],

  temporaryDirectory: async ({}, provide) => {
    const directory = await mkdtemp(join(tmpdir(), 'korak-e2e-'));
    await provide(directory);
    await rm(directory, {recursive: true});
  },

  server: async ({isSeeded, temporaryDirectory}, provide) => {
    const server = await startDevServer({
      dataDirectory: temporaryDirectory,
      isSeeded,
      startTime: START_TIME,
    });
    await provide(server);
    await server.stop();
  },

  /** A failed test prints the server's output. */
  serverUrl: async ({server}, provide, testInfo) => {
    await provide(server.url);
    if (testInfo.status !== testInfo.expectedStatus) {
      console.error(server.outputLines.join('\n'));
    }
  },

  api: ({serverUrl}, provide) => provide(createApi(serverUrl)),

  /**
   * Opens `path` in a new browser context, as `user` or as a guest. An uncaught page error or a
   * violation of the content security policy fails the test.
   */
  openApp: async ({browser, browserStartTime, serverUrl}, provide) => {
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
      await context.addInitScript(throwOnPolicyViolation);
      if (browserStartTime) {
        await context.clock.setSystemTime(browserStartTime);
      }
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};

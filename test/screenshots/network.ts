// Every request except the one for the signed-in user, without which no private screen mounts.
const DATA_REQUESTS = /\/api\/v1\/(?!me$)/;

export const stallRequests = page => page.route(DATA_REQUESTS, () => {});

export const failRequests = page =>
  page.route(DATA_REQUESTS, route =>
    route.fulfill({status: 500, json: {code: 'internal_error', message: 'Simulated failure'}}),
  );

/** The app's own files still load, as they do on a phone without a network. */
export async function startOffline(page) {
  await page.route(DATA_REQUESTS, route => route.abort('internetdisconnected'));
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', {value: false})");
}

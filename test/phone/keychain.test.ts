import {nativeModules} from './nativeModules';
import {tokenStore} from '../../src/services/native/tokenStore';
import {resetAppStorage} from './resetAppStorage';

const keychain = nativeModules.RNKeychainManager;
const items = new Map();

keychain.getGenericPasswordForOptions.mockImplementation(
  async ({service}) => items.get(service) ?? false,
);
keychain.setGenericPasswordForOptions.mockImplementation(async ({service}, username, password) =>
  items.set(service, {username, password}),
);
keychain.resetGenericPasswordForOptions.mockImplementation(async ({service}) =>
  items.delete(service),
);

beforeEach(async () => {
  items.clear();
  resetAppStorage();
  await tokenStore.setToken('token-1');
});

it('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('token-1');
});

it('returns no token after it is cleared', async () => {
  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it("deletes an earlier installation's token on the first run", async () => {
  resetAppStorage();

  expect(await tokenStore.getToken()).toBeNull();
  expect(items.size).toBe(0);
});

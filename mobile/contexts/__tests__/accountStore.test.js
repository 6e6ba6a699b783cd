import { TEST_CODE } from '../../dev/memoryServer.js';
import { readRecord } from '../../testing/online.js';
import { createTestServices } from '../../testing/services.js';
import { loadAccountStore } from '../accountStore.js';

const EMAIL = 'kai@example.com';

const rejectCall = () => Promise.reject(new Error('Keystore unavailable.'));
const stallCall = () => new Promise(() => {});

async function loadStore(secureStorageOverrides) {
  const services = createTestServices({ signedInAs: 'Robin' });
  const secureStorage = { ...services.secureStorage, ...secureStorageOverrides };
  const storePromise = loadAccountStore({ api: services.api, secureStorage });
  await jest.advanceTimersByTimeAsync(3000);
  await services.api.requestCode({ email: EMAIL });
  return { ...services, store: await storePromise };
}

test.each([
  ['fails', rejectCall],
  ['stalls', stallCall],
])('the app starts signed out if reading the secure store %s', async (description, getItem) => {
  const { store } = await loadStore({ getItem });

  expect(store.getCredentials()).toBeNull();
});

test('a sign-in after a failed read is stored', async () => {
  const { store, secureStorage } = await loadStore({ getItem: rejectCall });

  await store.signIn({ email: EMAIL, code: TEST_CODE });
  await store.flushState();

  expect(readRecord(secureStorage, 'account').credentials).toEqual(store.getCredentials());
});

test.each([
  ['fails', rejectCall],
  ['stalls', stallCall],
])('a sign-in takes effect if writing the secure store %s', async (description, setItem) => {
  const { store } = await loadStore({ setItem });

  await store.signIn({ email: EMAIL, code: TEST_CODE });

  expect(store.getCredentials().displayName).toMatch(/^Player/);
});

test('a 401 for an earlier token does not sign out the current user', async () => {
  const { api, store } = await loadStore();
  const earlierToken = store.getCredentials().token;
  store.signOut();
  await store.signIn({ email: EMAIL, code: TEST_CODE });

  const request = store.sendWithToken(api.getProfile, earlierToken);

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(store.getCredentials()).not.toBeNull();
});

test('sign-out revokes the token', async () => {
  const { api, store } = await loadStore();
  const { token } = store.getCredentials();

  store.signOut();
  await jest.advanceTimersByTimeAsync(0);

  await expect(api.getProfile(token)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('refreshProfile picks up a name that was changed elsewhere', async () => {
  const { api, store } = await loadStore();
  await api.updateProfile(store.getCredentials().token, { displayName: 'Robin Two' });

  await store.refreshProfile();

  expect(store.getCredentials().displayName).toBe('Robin Two');
});

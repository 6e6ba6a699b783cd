import * as v from 'valibot';

import { loadRecordStore } from '../utils/recordStore.js';

const READ_TIMEOUT_MS = 3000;

const credentialsSchema = v.object({
  token: v.string(),
  userId: v.string(),
  displayName: v.string(),
});

/** Kept in the secure store. `wasRevoked` is true from a 401 until the next sign-in. */
export const accountRecord = {
  key: 'account',
  version: 1,
  schema: v.object({
    credentials: v.fallback(v.nullable(credentialsSchema), null),
    wasRevoked: v.fallback(v.boolean(), false),
  }),
};

/**
 * Reads as null if the secure store fails or stalls. Unlike other records, unreadable credentials
 * may be overwritten: signing in again replaces them without a loss.
 */
function readOrNull(secureStorage, key) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
    secureStorage
      .getItem(key)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Loads the signed-in account. No action waits for a write to `secureStorage`. */
export async function loadAccountStore({ api, secureStorage }) {
  const { updateState, ...store } = await loadRecordStore(accountRecord, {
    ...secureStorage,
    getItem: (key) => readOrNull(secureStorage, key),
  });

  const getCredentials = () => store.getState().credentials;

  function setCredentials(credentials, wasRevoked = false) {
    updateState(() => ({ credentials, wasRevoked }));
  }

  /** Calls `sendRequest(token)`. A 401 signs out only if its token is still the current one. */
  async function sendWithToken(sendRequest, token = getCredentials()?.token) {
    try {
      return await sendRequest(token);
    } catch (error) {
      const isCurrentToken = token !== undefined && token === getCredentials()?.token;
      if (error.code === 'unauthorized' && isCurrentToken) setCredentials(null, true);
      throw error;
    }
  }

  return {
    ...store,
    getCredentials,
    sendWithToken,

    async signIn({ email, code }) {
      const { token, userId, displayName } = await api.verifyCode({ email, code });
      setCredentials({ token, userId, displayName });
    },

    /** Signs out at once. Revoking the token is best effort, so that this works offline. */
    signOut() {
      api.signOut(getCredentials().token).catch(() => {});
      setCredentials(null);
    },

    async setDisplayName(displayName) {
      const profile = await sendWithToken((token) => api.updateProfile(token, { displayName }));
      const credentials = getCredentials();
      if (credentials?.userId === profile.userId) setCredentials({ ...credentials, ...profile });
    },

    /** Picks up a name that was changed elsewhere. On failure the stored name stays. */
    async refreshProfile() {
      const credentials = getCredentials();
      if (!credentials) return;
      const { displayName } = await sendWithToken(api.getProfile).catch(() => credentials);
      if (displayName !== credentials.displayName && credentials === getCredentials()) {
        setCredentials({ ...credentials, displayName });
      }
    },

    async deleteAccount() {
      await sendWithToken(api.deleteAccount);
      setCredentials(null);
    },
  };
}

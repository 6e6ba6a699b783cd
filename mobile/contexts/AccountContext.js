import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useAppState } from '../hooks/useAppState.js';
import { loadAccountStore } from './accountStore.js';
import { leaderboardCacheRecord, removeOtherOwnEntries } from './leaderboardCache.js';
import { useRecordStore } from './RecordsContext.js';
import { useServices } from './ServicesContext.js';

const AccountContext = createContext(null);

/** Reads the secure store, and renders `children` once the account is known. */
export function AccountProvider({ children }) {
  const { api, secureStorage } = useServices();
  const cacheStore = useRecordStore(leaderboardCacheRecord);
  const appState = useAppState();
  const [store, setStore] = useState(null);

  useEffect(() => {
    loadAccountStore({ api, secureStorage }).then(setStore);
  }, [api, secureStorage]);

  useEffect(() => {
    store?.flushState();
    if (appState === 'active') store?.refreshProfile();
  }, [store, appState]);

  useEffect(
    () =>
      store?.subscribe(() => {
        const userId = store.getCredentials()?.userId;
        cacheStore.updateState((cache) => removeOtherOwnEntries(cache, userId));
      }),
    [store, cacheStore],
  );

  return store && <AccountContext value={store}>{children}</AccountContext>;
}

/** Returns the store from `loadAccountStore`, with its actions, without subscribing to it. */
export function useAccountStore() {
  return use(AccountContext);
}

/** `account` is `{ userId, displayName }`, or null when signed out. */
export function useAccount() {
  const store = useAccountStore();
  const { credentials, wasRevoked } = useSyncExternalStore(store.subscribe, store.getState);
  const saveStatus = useSyncExternalStore(store.subscribe, store.getStatus);
  const { userId, displayName } = credentials ?? {};
  const account = useMemo(() => (userId ? { userId, displayName } : null), [userId, displayName]);
  return { account, wasRevoked, isSaved: saveStatus === 'ok' };
}

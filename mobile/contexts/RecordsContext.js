import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { useAppState } from '../hooks/useAppState.js';
import { loadRecordStore } from '../utils/recordStore.js';
import { useServices } from './ServicesContext.js';

const RecordsContext = createContext(null);

async function loadStores(records, storage) {
  const stores = await Promise.all(records.map((record) => loadRecordStore(record, storage)));
  return new Map(records.map((record, index) => [record, stores[index]]));
}

/** Loads every record in `records`, and renders `children` once all of them are in memory. */
export function RecordsProvider({ records, children }) {
  const { storage } = useServices();
  const appState = useAppState();
  const [stores, setStores] = useState(null);

  useEffect(() => {
    loadStores(records, storage).then(setStores);
  }, [records, storage]);

  // Retries failed saves before the system can end the process, and again on return.
  useEffect(() => {
    stores?.forEach((store) => store.flushState());
  }, [stores, appState]);

  return stores && <RecordsContext value={stores}>{children}</RecordsContext>;
}

/** Returns the store of `record` without subscribing to it. */
export function useRecordStore(record) {
  return use(RecordsContext).get(record);
}

/** Returns `[state, updateState]` for `record`. */
export function useRecord(record) {
  const store = useRecordStore(record);
  return [useSyncExternalStore(store.subscribe, store.getState), store.updateState];
}

/** Returns `select(state)`, which must be a primitive, and renders only when that value changes. */
export function useRecordValue(record, select) {
  const store = useRecordStore(record);
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

/** Returns the worst status among all stores, and a function that retries their saves. */
export function useStorageStatus() {
  const stores = [...use(RecordsContext).values()];

  const subscribe = (listener) => {
    const subscriptions = stores.map((store) => store.subscribe(listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
  const getStatus = () => {
    const statuses = stores.map((store) => store.getStatus());
    return ['saveFailed', 'readOnly'].find((status) => statuses.includes(status)) ?? 'ok';
  };

  return {
    status: useSyncExternalStore(subscribe, getStatus),
    retrySaves: () => stores.forEach((store) => store.flushState()),
  };
}

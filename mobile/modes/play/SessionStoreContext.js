import { createContext, use, useSyncExternalStore } from 'react';

/** The store of the app's Play session, or inside the tutorial, of the tutorial's own. */
export const SessionStoreContext = createContext(null);

/** Returns the store without subscribing to it. */
export function useSessionStore() {
  return use(SessionStoreContext);
}

/**
 * Returns `select(session)`, or null without a session. The caller renders only when that value
 * changes, so `select` returns a primitive or an existing object.
 */
export function useSessionValue(select) {
  const { subscribe, getSession } = useSessionStore();
  return useSyncExternalStore(subscribe, () => getSession() && select(getSession()));
}

/** Returns the session while it is in `state`, and null otherwise. */
export function useSessionInState(state) {
  return useSessionValue((session) => (session.state === state ? session : null));
}

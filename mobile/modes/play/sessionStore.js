import { getTimeoutMs } from './session.js';

function readClocks() {
  return { monotonicMs: performance.now(), wallMs: Date.now() };
}

/**
 * Connects the pure function `reduce(session, event, now)` to the clocks: the store timestamps
 * each event, and dispatches a 'tick' when a hold or a pause is due to end.
 */
export function createSessionStore(reduce, initialSession = null) {
  const listeners = new Set();
  let session = initialSession;
  let timeoutId;

  function setSession(nextSession) {
    session = nextSession;
    clearTimeout(timeoutId);
    const timeoutMs = session && getTimeoutMs(session, readClocks());
    if (timeoutMs !== null) timeoutId = setTimeout(() => dispatch({ type: 'tick' }), timeoutMs);
    listeners.forEach((listener) => listener());
  }

  function dispatch(event) {
    if (session) setSession(reduce(session, event, readClocks()));
  }

  return {
    getSession: () => session,
    setSession,
    dispatch,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

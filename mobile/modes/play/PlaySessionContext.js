import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

import { reduceSession } from './session.js';
import { createSessionStore } from './sessionStore.js';
import { SessionStoreContext, useSessionInState } from './SessionStoreContext.js';
import { useAutoPause } from './useAutoPause.js';
import { useSaveResult } from './useSaveResult.js';

const ResultContext = createContext(null);

/** Saves a solved session. It is above the screens, since a hold can end as the player leaves. */
function ResultProvider({ children }) {
  const solvedSession = useSessionInState('solved');
  const saveResult = useEffectEvent(useSaveResult());
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (solvedSession) saveResult(solvedSession).then(setResult);
  }, [solvedSession]);

  return <ResultContext value={result}>{children}</ResultContext>;
}

/** Keeps the Play session in memory across screens, and pauses it when the app is not active. */
export function PlaySessionProvider({ children }) {
  const [store] = useState(() => createSessionStore(reduceSession));
  useAutoPause(store);

  return (
    <SessionStoreContext value={store}>
      <ResultProvider>{children}</ResultProvider>
    </SessionStoreContext>
  );
}

/** Returns the result of the session with `sessionId` once it is saved, and null until then. */
export function useSavedResult(sessionId) {
  const result = use(ResultContext);
  return result?.score.sessionId === sessionId ? result : null;
}

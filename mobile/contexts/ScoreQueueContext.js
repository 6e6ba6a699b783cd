import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { useAppState } from '../hooks/useAppState.js';
import { useAccount, useAccountStore } from './AccountContext.js';
import { useRecord, useRecordStore } from './RecordsContext.js';
import { createScoreQueue, scoreQueueRecord } from './scoreQueue.js';
import { useServices } from './ServicesContext.js';

const ScoreQueueContext = createContext(null);

/** Runs the score queue, and retries it on reconnect and on return to the foreground. */
export function ScoreQueueProvider({ children }) {
  const { api, connectivity } = useServices();
  const accountStore = useAccountStore();
  const store = useRecordStore(scoreQueueRecord);
  const appState = useAppState();
  const [queue] = useState(() => createScoreQueue({ api, accountStore, store }));

  useEffect(() => queue.start(), [queue]);

  useEffect(
    () => connectivity.subscribe((isConnected) => isConnected && queue.retryNow()),
    [connectivity, queue],
  );

  useEffect(() => {
    if (appState === 'active') queue.retryNow();
  }, [appState, queue]);

  return <ScoreQueueContext value={queue}>{children}</ScoreQueueContext>;
}

/** Returns the queue from `createScoreQueue` without subscribing to it. */
export function useScoreQueue() {
  return use(ScoreQueueContext);
}

export function useSubmissionStatus(sessionId) {
  const queue = useScoreQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.getStatus(sessionId));
}

/** Returns the queued scores of the signed-in user. */
export function usePendingScores() {
  const { account } = useAccount();
  const [{ entries }] = useRecord(scoreQueueRecord);
  return entries.filter(({ userId }) => userId === account?.userId);
}

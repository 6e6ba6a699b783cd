import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState } from 'react';

import { useAccount, useAccountStore } from '../../contexts/AccountContext.js';
import { leaderboardCacheRecord } from '../../contexts/leaderboardCache.js';
import { useRecord } from '../../contexts/RecordsContext.js';
import { useScoreQueue } from '../../contexts/ScoreQueueContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAppState } from '../../hooks/useAppState.js';
import { getLeaderboardKey } from '../../utils/leaderboards.js';
import { watchLeaderboard } from './watchLeaderboard.js';

const INITIAL_FETCH = { key: null, status: 'loading', error: null, isLive: false };

function useIsConnected() {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}

/**
 * Returns the cached `list` of a leaderboard, if any, and keeps it current while the screen is
 * visible. `status` is that of the last fetch: 'loading', 'loaded', or, with an `error`,
 * 'offline' or 'failed'.
 */
export function useLeaderboard({ dimension, difficulty }) {
  const { api } = useServices();
  const accountStore = useAccountStore();
  const scoreQueue = useScoreQueue();
  const userId = useAccount().account?.userId ?? null;
  const [{ lists }, updateCache] = useRecord(leaderboardCacheRecord);
  const isFocused = useIsFocused();
  const isVisible = useAppState() !== 'background' && isFocused;
  const isConnected = useIsConnected();
  const [lastFetch, setLastFetch] = useState(INITIAL_FETCH);
  const watcherRef = useRef(null);
  const key = getLeaderboardKey({ dimension, difficulty });
  const list = lists[key];
  // A cached list is drawn before the request and the socket start. Without one they start at once.
  const deferredIsVisible = useDeferredValue(isVisible, false);
  const shouldWatch = isVisible && (deferredIsVisible || list === undefined);

  // `isConnected` only restarts the watcher. It can be false in error, so it never blocks a request.
  useEffect(() => {
    if (!shouldWatch) return;
    const updateFetch = (changes) => setLastFetch((current) => ({ ...current, ...changes, key }));
    const watcher = watchLeaderboard({
      api,
      accountStore,
      leaderboard: { dimension, difficulty },
      onList({ entries, ownEntry }) {
        const fetchedList = { entries, ownEntry, userId, fetchedAt: new Date().toISOString() };
        updateCache((cache) => ({ lists: { ...cache.lists, [key]: fetchedList } }));
        updateFetch({ status: 'loaded', error: null });
      },
      onError: (error) => updateFetch({ status: error.isOffline ? 'offline' : 'failed', error }),
      onLiveStatus: (isLive) => updateFetch({ isLive }),
    });
    watcherRef.current = watcher;
    // The server reports no change outside the top 50, where the own row can be.
    const unsubscribe = scoreQueue.subscribeToRanked(watcher.scheduleRefetch);
    return () => {
      unsubscribe();
      watcher.stop();
      watcherRef.current = null;
      setLastFetch(INITIAL_FETCH);
    };
  }, [
    api,
    accountStore,
    scoreQueue,
    updateCache,
    dimension,
    difficulty,
    key,
    userId,
    shouldWatch,
    isConnected,
  ]);

  const { status, error, isLive } = lastFetch.key === key ? lastFetch : INITIAL_FETCH;
  return {
    list,
    status,
    error,
    isLive,
    refreshList: () => watcherRef.current?.fetchList(),
  };
}

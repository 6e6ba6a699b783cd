export const REFETCH_INTERVAL_MS = 2000;

/**
 * Fetches `leaderboard` now, and again when it changes, at most once per REFETCH_INTERVAL_MS.
 * No listener is called with a response older than the last one, or after `stop()`.
 */
export function watchLeaderboard({
  api,
  accountStore,
  leaderboard,
  onList,
  onError,
  onLiveStatus,
}) {
  let isStopped = false;
  let requestCount = 0;
  let lastAnsweredRequest = 0;
  let intervalTimer = null;
  let isRefetchDue = false;

  /** Resolves when the request ends, however it ends. */
  function fetchList() {
    const requestNumber = ++requestCount;
    const forwardIfNewest = (listener) => (result) => {
      if (isStopped || requestNumber < lastAnsweredRequest) return;
      lastAnsweredRequest = requestNumber;
      listener(result);
    };
    restartInterval();
    return accountStore
      .sendWithToken((token) => api.getLeaderboard(token, leaderboard))
      .then(forwardIfNewest(onList), forwardIfNewest(onError));
  }

  function restartInterval() {
    isRefetchDue = false;
    clearTimeout(intervalTimer);
    intervalTimer = setTimeout(() => {
      intervalTimer = null;
      if (isRefetchDue) fetchList();
    }, REFETCH_INTERVAL_MS);
  }

  function scheduleRefetch() {
    if (intervalTimer === null) fetchList();
    else isRefetchDue = true;
  }

  fetchList();
  const unsubscribe = api.subscribeToLeaderboard(leaderboard, {
    onChange: scheduleRefetch,
    onStatus(isOpen) {
      onLiveStatus(isOpen);
      // Changes go unreported while the connection is closed.
      scheduleRefetch();
    },
  });

  return {
    fetchList,
    scheduleRefetch,
    stop() {
      isStopped = true;
      clearTimeout(intervalTimer);
      unsubscribe();
    },
  };
}

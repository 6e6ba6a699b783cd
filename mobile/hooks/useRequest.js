import { useRef, useState } from 'react';

/**
 * Tracks a request that the user starts. `runRequest(sendRequest)` resolves to whether it succeeded,
 * and ignores a call while one is pending.
 */
export function useRequest() {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runRequest(sendRequest) {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await sendRequest();
      return true;
    } catch (requestError) {
      setError(requestError);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runRequest, isPending, error, clearError: () => setError(null) };
}

import { useRef, useState } from 'react';

/** Tracks a request that the user starts. `runRequest` ignores a call while one is pending. */
export function useRequest() {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runRequest(sendRequest) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await sendRequest();
    } catch (requestError) {
      setError(requestError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runRequest, isPending, error, clearError: () => setError(null) };
}

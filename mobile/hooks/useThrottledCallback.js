import { useEffect, useRef } from 'react';

/**
 * Returns `[call, cancel]`. `call(value)` runs `callback` at once, and after that at most every
 * `intervalMs` with the latest value. `cancel()` drops a pending call.
 */
export function useThrottledCallback(callback, intervalMs) {
  const timeoutId = useRef(null);
  const pendingCall = useRef(null);
  useEffect(() => () => clearTimeout(timeoutId.current), []);

  function runPendingCall() {
    const runCallback = pendingCall.current;
    pendingCall.current = null;
    timeoutId.current = runCallback && setTimeout(runPendingCall, intervalMs);
    runCallback?.();
  }

  function call(value) {
    pendingCall.current = () => callback(value);
    if (timeoutId.current === null) runPendingCall();
  }

  function cancel() {
    pendingCall.current = null;
  }

  return [call, cancel];
}

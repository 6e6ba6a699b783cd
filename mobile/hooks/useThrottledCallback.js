import { useEffect, useRef } from 'react';

/**
 * Returns `[scheduleCall, cancelPendingCall]`. `scheduleCall(value)` runs `callback` at once, and
 * after that at most every `intervalMs` with the latest value.
 */
export function useThrottledCallback(callback, intervalMs) {
  const timeoutId = useRef(null);
  const pendingCall = useRef(null);
  useEffect(() => () => clearTimeout(timeoutId.current), []);

  function runPendingCall() {
    const runCallback = pendingCall.current;
    pendingCall.current = null;
    timeoutId.current = null;
    if (!runCallback) return;
    timeoutId.current = setTimeout(runPendingCall, intervalMs);
    runCallback();
  }

  function scheduleCall(value) {
    pendingCall.current = () => callback(value);
    if (timeoutId.current === null) runPendingCall();
  }

  function cancelPendingCall() {
    pendingCall.current = null;
  }

  return [scheduleCall, cancelPendingCall];
}

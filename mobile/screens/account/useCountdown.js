import { useEffect, useState } from 'react';

const TICK_MS = 250;

/**
 * Counts down from `durationMs` and returns `[secondsLeft, restart]`. It reads the clock, so it
 * keeps time while the user is in their mail app.
 */
export function useCountdown(durationMs) {
  const [startMs, setStartMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const secondsLeft = Math.max(0, durationMs / 1000 - elapsedSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const updateElapsed = () => setElapsedSeconds(Math.floor((Date.now() - startMs) / 1000));
    const timer = setInterval(updateElapsed, TICK_MS);
    return () => clearInterval(timer);
  }, [startMs, isRunning]);

  function restartCountdown() {
    setStartMs(Date.now());
    setElapsedSeconds(0);
  }

  return [secondsLeft, restartCountdown];
}

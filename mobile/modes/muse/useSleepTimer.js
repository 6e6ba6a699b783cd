import { useEffect, useState } from 'react';

export const FADE_OUT_MS = 5000;

const MS_PER_MINUTE = 60_000;

/** Returns 'running', then 'fading' after `timerMinutes`, then 'ended'. Null disables the timer. */
export function useSleepTimer(timerMinutes) {
  const [phase, setPhase] = useState('running');

  useEffect(() => {
    if (timerMinutes === null) return undefined;
    const durationMs = timerMinutes * MS_PER_MINUTE;
    const timeoutIds = [
      setTimeout(() => setPhase('fading'), durationMs),
      setTimeout(() => setPhase('ended'), durationMs + FADE_OUT_MS),
    ];
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [timerMinutes]);

  return phase;
}

const FIRST_DELAY_MS = 2000;

/** Returns the delay after `failureCount` consecutive failures: 2 s, 4 s, … up to `maxDelayMs`. */
export function getBackoffDelay(failureCount, maxDelayMs) {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}

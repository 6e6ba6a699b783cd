const MESSAGES = {
  network_error: 'You seem to be offline. Reconnect and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected_response: 'We could not connect. Check your network and try again.',
  invalid_code: 'That code is wrong or expired. Check it, or send a new one.',
  unauthorized: 'You were signed out. Sign in again to continue.',
};
const DEFAULT_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** Formats a wait, rounded up, as "45 seconds", "3 minutes" or "2 hours". */
function formatWait(durationMs) {
  const seconds = Math.ceil(durationMs / 1000);
  if (seconds === 1) return 'a second';
  if (seconds <= 90) return `${seconds} seconds`;
  if (seconds <= 90 * 60) return `${Math.ceil(seconds / 60)} minutes`;
  return `${Math.ceil(seconds / 3600)} hours`;
}

/** Returns what to tell the user about an ApiError: what happened, and what to do. */
export function getErrorMessage({ code, fields = {}, retryAfterMs }) {
  if (code === 'rate_limited') {
    return `Too many tries. Try again in ${retryAfterMs ? formatWait(retryAfterMs) : 'a while'}.`;
  }
  return Object.values(fields).flat()[0] ?? MESSAGES[code] ?? DEFAULT_MESSAGE;
}

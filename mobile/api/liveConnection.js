import { getBackoffDelay } from '../utils/backoff.js';

const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Keeps a WebSocket from `openSocket()` open, and returns a function that closes it for good.
 * Calls `onChange()` for each message, and `onStatus(isOpen)` after each open and close.
 */
export function openLiveConnection(openSocket, { onChange, onStatus }) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connectSocket() {
    socket = openSocket();
    socket.onmessage = () => onChange();
    socket.onopen = () => {
      failureCount = 0;
      onStatus(true);
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(
        connectSocket,
        getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS),
      );
      onStatus(false);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // On Android, close() has no effect on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}

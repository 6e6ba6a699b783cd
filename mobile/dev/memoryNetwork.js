import { AxiosError } from 'axios';

import { createApi, REQUEST_TIMEOUT_MS } from '../api/createApi.js';
import { createEmitter } from '../utils/emitter.js';
import { createErrorResponse } from './memoryServer.js';

/** The values of the `refusal` switch that answer in place of the server. */
export const REFUSALS = {
  serverError: createErrorResponse(500, 'server_error'),
  rateLimited: createErrorResponse(429, 'rate_limited', { 'retry-after': '30' }),
  unauthorized: createErrorResponse(401, 'unauthorized'),
  implausible: createErrorResponse(422, 'implausible'),
  captivePortal: { status: 200, data: '<html>Accept the Wi-Fi terms</html>', headers: {} },
  proxyError: { status: 400, data: '<html>Bad Request</html>', headers: {} },
};

const waitForDelay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Connects the app's real API client to `server` through these switches:
 * - `delayMs` delays each response. From REQUEST_TIMEOUT_MS on, the client aborts the request.
 * - `isOffline` fails each request, and is reported by `connectivity`.
 * - `refusal` is null, a key of REFUSALS, or 'lostResponse', which drops the server's response.
 */
export function createMemoryNetwork(server) {
  const connectivityChanges = createEmitter();
  const sockets = new Set();
  const requests = [];
  let switches = { delayMs: 0, isOffline: false, refusal: null };

  async function handleRequest({ method, url, params, data, headers }) {
    const { delayMs, isOffline, refusal } = switches;
    const request = {
      route: `${method} ${url}`,
      params,
      body: data && JSON.parse(data),
      token: headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);
    if (isOffline) throw new AxiosError('isOffline is true.', AxiosError.ERR_NETWORK);

    const response = REFUSALS[refusal] ?? server.handleRequest(request);
    if (delayMs > 0) await waitForDelay(Math.min(delayMs, REQUEST_TIMEOUT_MS));
    if (refusal === 'lostResponse') throw new AxiosError('Response lost.', AxiosError.ERR_NETWORK);
    return { ...response };
  }

  function openSocket(url) {
    const [, dimension, difficulty] = url.match(/d=(\d)&difficulty=(\w+)/);
    const unsubscribe = server.subscribe((key) => {
      if (key === `${dimension}-${difficulty}`) socket.onmessage?.();
    });
    const handshakeTimer = setTimeout(
      () => (switches.isOffline ? socket.close() : socket.onopen()),
      switches.delayMs,
    );
    const socket = {
      close() {
        clearTimeout(handshakeTimer);
        unsubscribe();
        sockets.delete(socket);
        socket.onclose?.();
      },
    };
    sockets.add(socket);
    return socket;
  }

  return {
    api: createApi({ baseUrl: 'http://memory.invalid', adapter: handleRequest, openSocket }),
    connectivity: {
      subscribe(listener) {
        listener(!switches.isOffline);
        return connectivityChanges.subscribe(listener);
      },
    },
    sockets,
    listRequests: (route) => requests.filter((request) => request.route === route),
    getSwitches: () => switches,

    setSwitches(changes) {
      const wasOffline = switches.isOffline;
      switches = { ...switches, ...changes };
      if (switches.isOffline === wasOffline) return;
      if (switches.isOffline) sockets.forEach((socket) => socket.close());
      connectivityChanges.emit(!switches.isOffline);
    },
  };
}

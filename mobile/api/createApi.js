import { create as createAxios } from 'axios';

import { ApiError } from './ApiError.js';
import { openLiveConnection } from './liveConnection.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const REQUEST_TIMEOUT_MS = 10_000;

function createResponseError({ data, headers }) {
  const code = typeof data?.error === 'string' ? data.error : 'unexpected_response';
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(code, {
    fields: data?.fields,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}

/**
 * Returns the client of the server at `baseUrl`. Each call takes its `token` as a parameter, so a
 * request keeps its owner when the account changes. `adapter` and `openSocket` replace the network.
 */
export function createApi({ baseUrl, adapter, openSocket = (url) => new WebSocket(url) }) {
  const client = createAxios({ baseURL: baseUrl, validateStatus: () => true, adapter });

  /**
   * Does not use axios's `timeout`: iOS restarts that one whenever data arrives, and Android reports
   * it as a network error.
   */
  async function sendWithTimeout(config) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request({ ...config, signal: controller.signal });
    } catch {
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_error');
    } finally {
      clearTimeout(timer);
    }
  }

  /**
   * A captive portal answers anything with 200, so a success must also have `expectedField` in its
   * body, or status 204 if the route has no body.
   */
  async function sendRequest(method, url, { token, expectedField, ...config }) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await sendWithTimeout({ method, url, headers, ...config });
    const isSuccess = expectedField
      ? response.status < 300 && response.data?.[expectedField] != null
      : response.status === 204;
    if (!isSuccess) throw createResponseError(response);
    return response.data;
  }

  return {
    /** @type {(data: Schemas['CodeRequest']) => Promise<void>} */
    requestCode: (data) => sendRequest('post', '/auth/request-code', { data }),

    /** @type {(data: Schemas['VerifyRequest']) => Promise<Schemas['SignInResult']>} */
    verifyCode: (data) => sendRequest('post', '/auth/verify', { data, expectedField: 'token' }),

    /** @type {(token: string) => Promise<void>} */
    signOut: (token) => sendRequest('post', '/auth/sign-out', { token }),

    /** @type {(token: string) => Promise<Schemas['Profile']>} */
    getProfile: (token) => sendRequest('get', '/me', { token, expectedField: 'displayName' }),

    /** @type {(token: string, data: Schemas['ProfileUpdate']) => Promise<Schemas['Profile']>} */
    updateProfile: (token, data) =>
      sendRequest('patch', '/me', { token, data, expectedField: 'displayName' }),

    /** @type {(token: string) => Promise<void>} */
    deleteAccount: (token) => sendRequest('delete', '/me', { token }),

    /** @type {(token: string, data: Schemas['ScoreSubmission']) => Promise<Schemas['ScoreResult']>} */
    submitScore: (token, data) =>
      sendRequest('post', '/scores', { token, data, expectedField: 'rank' }),

    /** @type {(token: string, data: Schemas['ScoreCardRequest']) => Promise<Schemas['ScoreCard']>} */
    createScoreCard: (token, data) =>
      sendRequest('post', '/me/score-cards', { token, data, expectedField: 'url' }),

    /** @returns {Promise<Schemas['Leaderboard']>} `ownEntry` is null without a `token`. */
    getLeaderboard(token, { dimension, difficulty }) {
      const params = { d: dimension, difficulty };
      return sendRequest('get', '/leaderboard', { token, params, expectedField: 'entries' });
    },

    /** Takes the listeners of `openLiveConnection`. Returns a function that unsubscribes. */
    subscribeToLeaderboard({ dimension, difficulty }, listeners) {
      const url = client.getUri({ url: '/leaderboard/live', params: { d: dimension, difficulty } });
      return openLiveConnection(() => openSocket(url.replace(/^http/, 'ws')), listeners);
    },
  };
}

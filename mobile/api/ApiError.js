/** @typedef {import('./schema').components['schemas']} Schemas */

/** The only error that an API call rejects with. */
export class ApiError extends Error {
  /**
   * @param {Schemas['ErrorCode'] | 'network_error' | 'timeout' | 'unexpected_response'} code
   *   'unexpected_response' is a response that the server did not write, such as a proxy's page.
   * @param {{ fields?: Schemas['ApiError']['fields'], retryAfterMs?: number }} [details]
   */
  constructor(code, { fields, retryAfterMs } = {}) {
    super(`API request failed with code "${code}".`);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }

  get isOffline() {
    return this.code === 'network_error' || this.code === 'timeout';
  }
}

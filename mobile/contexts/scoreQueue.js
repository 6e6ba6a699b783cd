import * as v from 'valibot';

import { DIMENSIONS } from '../hypercube/geometry.js';
import { getBackoffDelay } from '../utils/backoff.js';
import { createEmitter } from '../utils/emitter.js';
import { DIFFICULTIES } from '../utils/leaderboards.js';
import { createListSchema } from '../utils/schemas.js';

/** Entries sent together. The queue is saved once per batch, not once per entry. */
const BATCH_SIZE = 10;
const MAX_BACKOFF_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

const SENDING = { state: 'sending' };
const QUEUED = { state: 'queued' };
const REJECTED = { state: 'rejected' };

const pendingScoreSchema = v.object({
  dimension: v.picklist(DIMENSIONS),
  difficulty: v.picklist(DIFFICULTIES),
  timeMs: v.number(),
  achievedAt: v.string(),
  sessionId: v.string(),
  userId: v.string(),
});

export const scoreQueueRecord = {
  key: 'scoreQueue',
  version: 1,
  schema: v.object({ entries: createListSchema(pendingScoreSchema) }),
};

/** Returns whether the server refused the score itself, so that no retry can succeed. */
function isRejection({ code, fields }) {
  return code === 'implausible' || (code === 'invalid_request' && fields !== undefined);
}

/**
 * Sends each score under its owner's token until the server ranks or rejects it. An entry is stored
 * before its request and removed after the response; the server ignores a repeated `sessionId`.
 *
 * @param {object} options `store` is the record store of `scoreQueueRecord`.
 */
export function createScoreQueue({ api, accountStore, store }) {
  const statusChanges = createEmitter();
  const rankedScores = createEmitter();
  /** By sessionId, since the app started. A stored entry without a status is queued. */
  const statuses = new Map();
  let isStarted = false;
  let isDraining = false;
  let failureCount = 0;
  let retryTimer;
  let rateLimitedUserId = null;

  const getEntries = () => store.getState().entries;
  const hasEntry = (sessionId) => getEntries().some((entry) => entry.sessionId === sessionId);
  const getUserId = () => accountStore.getCredentials()?.userId;

  function removeEntries(shouldRemove) {
    return store.updateState(({ entries }) => ({
      entries: entries.filter((entry) => !shouldRemove(entry)),
    }));
  }

  /** Resolves to the error if the entry must be sent again, and otherwise to null. */
  async function sendEntry({ userId, ...score }, token) {
    try {
      const result = await accountStore.sendWithToken(() => api.submitScore(token, score), token);
      statuses.set(score.sessionId, { state: 'ranked', ...result });
      rankedScores.emit();
    } catch (error) {
      if (!isRejection(error)) return error;
      statuses.set(score.sessionId, REJECTED);
    }
    return null;
  }

  /** Sends the newest entries of the signed-in user. Resolves to whether to send another batch. */
  async function sendBatch() {
    const { userId, token } = accountStore.getCredentials() ?? {};
    const batch = getEntries()
      .filter((entry) => entry.userId === userId)
      .slice(-BATCH_SIZE);
    if (batch.length === 0) return false;

    await store.flushState();
    const errors = await Promise.all(batch.map((entry) => sendEntry(entry, token)));
    if (!isStarted) return false;

    const settledEntries = new Set(batch.filter((entry, index) => errors[index] === null));
    if (settledEntries.size > 0) {
      failureCount = 0;
      removeEntries((entry) => settledEntries.has(entry));
      statusChanges.emit();
    }

    // After an account change, these failures must not delay the next user's entries.
    if (token !== accountStore.getCredentials()?.token) return true;
    const retryAfterMs = Math.max(...errors.map((error) => error?.retryAfterMs ?? 0));
    if (settledEntries.size > 0 && retryAfterMs === 0) return true;
    scheduleRetry(retryAfterMs);
    return false;
  }

  function scheduleRetry(retryAfterMs) {
    failureCount += 1;
    if (retryAfterMs > 0) rateLimitedUserId = getUserId();
    const backoffMs = getBackoffDelay(failureCount, MAX_BACKOFF_MS);
    retryTimer = setTimeout(
      drainQueue,
      Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)),
    );
  }

  function markSendingAsQueued() {
    for (const [sessionId, status] of statuses) if (status === SENDING) statuses.delete(sessionId);
    statusChanges.emit();
  }

  async function drainQueue() {
    if (isDraining || !isStarted) return;
    clearTimeout(retryTimer);
    rateLimitedUserId = null;
    isDraining = true;
    while (await sendBatch());
    isDraining = false;
    markSendingAsQueued();
  }

  /** Sends now and restarts the backoff, unless a Retry-After for this user is still running. */
  function retryNow() {
    failureCount = 0;
    if (rateLimitedUserId === getUserId()) markSendingAsQueued();
    else drainQueue();
  }

  /** Adds `score` for the signed-in user, if any. Resolves to whether it is stored. */
  async function enqueueScore(score) {
    const userId = getUserId();
    if (!userId) return false;
    if (!hasEntry(score.sessionId)) {
      const entry = v.parse(pendingScoreSchema, { ...score, userId });
      statuses.set(entry.sessionId, SENDING);
      store.updateState(({ entries }) => ({ entries: [...entries, entry] }));
      statusChanges.emit();
    }
    const isStored = await store.flushState();
    retryNow();
    return isStored;
  }

  return {
    enqueueScore,
    retryNow,

    /** Sends now and after each sign-in. Returns a function that stops the queue. */
    start() {
      isStarted = true;
      const unsubscribe = accountStore.subscribe(retryNow);
      retryNow();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },

    removeUserEntries: (userId) => removeEntries((entry) => entry.userId === userId),

    /**
     * Returns `{ state }`, or null for an unknown `sessionId`. The state is 'sending' until the first
     * failure, then 'queued', and at last 'rejected', or 'ranked' with the server's result.
     */
    getStatus(sessionId) {
      return statuses.get(sessionId) ?? (hasEntry(sessionId) ? QUEUED : null);
    },

    /** Calls `listener()` each time the server ranks a score. */
    subscribeToRanked: rankedScores.subscribe,

    subscribe: statusChanges.subscribe,
  };
}

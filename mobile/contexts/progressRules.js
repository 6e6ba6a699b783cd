import { DIMENSIONS } from '../hypercube/geometry.js';
import { getLeaderboardKey, parseLeaderboardKey } from '../utils/leaderboards.js';

export const INITIAL_PROGRESS = { unlocked: [DIMENSIONS[0]], bestTimes: {} };

/** Returns the dimension after `dimension`, or null after the last one. */
export function getNextDimension(dimension) {
  return DIMENSIONS.includes(dimension + 1) ? dimension + 1 : null;
}

/** Returns what `score` changes in `progress`. An equal time is not a new best. */
export function evaluateScore({ unlocked, bestTimes }, score) {
  const previousBestMs = bestTimes[getLeaderboardKey(score)]?.timeMs ?? null;
  const nextDimension = getNextDimension(score.dimension);
  return {
    previousBestMs,
    isNewBest: previousBestMs === null || score.timeMs < previousBestMs,
    unlockedDimension: unlocked.includes(nextDimension) ? null : nextDimension,
  };
}

/** Returns `progress` with the unlock and the best time that `score` earns. */
export function applyScore(progress, score, { userId, isAssisted }) {
  const { isNewBest, unlockedDimension } = evaluateScore(progress, score);
  const { timeMs, sessionId, achievedAt } = score;
  const bestTime = { timeMs, sessionId, achievedAt, userId, isAssisted };
  return {
    ...progress,
    unlocked: unlockedDimension ? [...progress.unlocked, unlockedDimension] : progress.unlocked,
    bestTimes: isNewBest
      ? { ...progress.bestTimes, [getLeaderboardKey(score)]: bestTime }
      : progress.bestTimes,
  };
}

/** Returns `progress` with `userId` as the owner of the best time at each of `keys`. */
export function assignOwner(progress, keys, userId) {
  const entries = Object.entries(progress.bestTimes).map(([key, bestTime]) => [
    key,
    keys.includes(key) ? { ...bestTime, userId } : bestTime,
  ]);
  return { ...progress, bestTimes: Object.fromEntries(entries) };
}

/** Returns the best times that belong to no account and may enter a leaderboard, as scores. */
export function getUnsubmittedScores(bestTimes) {
  return Object.entries(bestTimes)
    .filter(([, { userId, isAssisted }]) => userId === null && !isAssisted)
    .map(([key, { timeMs, achievedAt, sessionId }]) => ({
      ...parseLeaderboardKey(key),
      timeMs,
      achievedAt,
      sessionId,
    }));
}

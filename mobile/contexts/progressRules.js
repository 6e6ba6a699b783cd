import { DIMENSIONS } from '../hypercube/geometry.js';
import { getLeaderboardKey, parseLeaderboardKey } from '../utils/leaderboards.js';

/**
 * Runs with step buttons have their own `assistedBestTimes`, so that they never displace a time
 * that may enter a leaderboard.
 */
export const INITIAL_PROGRESS = { unlocked: [DIMENSIONS[0]], bestTimes: {}, assistedBestTimes: {} };

function getBestTimesField(isAssisted) {
  return isAssisted ? 'assistedBestTimes' : 'bestTimes';
}

/** Returns the best time on `leaderboard` with step buttons or with swipes, or null without one. */
export function getBestTimeMs(progress, leaderboard, isAssisted) {
  return progress[getBestTimesField(isAssisted)][getLeaderboardKey(leaderboard)]?.timeMs ?? null;
}

/** Returns the most recently set best time with its `dimension` and `difficulty`, or null. */
export function getLatestBestTime({ bestTimes, assistedBestTimes }) {
  const newestFirst = [...Object.entries(bestTimes), ...Object.entries(assistedBestTimes)]
    .map(([key, bestTime]) => ({ ...parseLeaderboardKey(key), ...bestTime }))
    .sort((a, b) => Date.parse(b.achievedAt) - Date.parse(a.achievedAt));
  return newestFirst[0] ?? null;
}

export function hasBestTime(progress) {
  return getLatestBestTime(progress) !== null;
}

/** Returns the dimension after `dimension`, or null after the last one. */
export function getNextDimension(dimension) {
  return DIMENSIONS.includes(dimension + 1) ? dimension + 1 : null;
}

/** Returns what `score` changes in `progress`. An equal time is not a new best. */
export function evaluateScore(progress, score, { isAssisted }) {
  const previousBestMs = getBestTimeMs(progress, score, isAssisted);
  const nextDimension = getNextDimension(score.dimension);
  return {
    previousBestMs,
    isNewBest: previousBestMs === null || score.timeMs < previousBestMs,
    unlockedDimension: progress.unlocked.includes(nextDimension) ? null : nextDimension,
  };
}

/** Returns `progress` with the unlock and the best time that `score` earns. */
export function applyScore(progress, score, { userId, isAssisted }) {
  const { isNewBest, unlockedDimension } = evaluateScore(progress, score, { isAssisted });
  const { timeMs, sessionId, achievedAt } = score;
  const bestTime = { timeMs, sessionId, achievedAt, userId };
  const field = getBestTimesField(isAssisted);
  return {
    ...progress,
    unlocked: unlockedDimension ? [...progress.unlocked, unlockedDimension] : progress.unlocked,
    [field]: isNewBest
      ? { ...progress[field], [getLeaderboardKey(score)]: bestTime }
      : progress[field],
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

/** Returns the best times that belong to no account, as scores. */
export function getUnsubmittedScores(bestTimes) {
  return Object.entries(bestTimes)
    .filter(([, { userId }]) => userId === null)
    .map(([key, { timeMs, achievedAt, sessionId }]) => ({
      ...parseLeaderboardKey(key),
      timeMs,
      achievedAt,
      sessionId,
    }));
}

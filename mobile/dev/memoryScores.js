import { createEmitter } from '../utils/emitter.js';
import { getLeaderboardKey } from '../utils/leaderboards.js';

const LISTED_COUNT = 50;

/** The scores and rankings of the in-memory server. An account is `{ userId, displayName }`. */
export function createMemoryScores() {
  const changes = createEmitter();
  let scores = [];

  const notifyListeners = (score) => changes.emit(score.key);
  const listAccountScores = (account) => scores.filter((score) => score.account === account);

  function getLeaderboard(leaderboard, ownAccount) {
    const key = getLeaderboardKey(leaderboard);
    const sortedScores = scores
      .filter((score) => score.key === key)
      .sort((first, second) => first.timeMs - second.timeMs);
    const bestScores = new Map();
    for (const score of sortedScores) {
      if (!bestScores.has(score.account)) bestScores.set(score.account, score);
    }
    const entries = [...bestScores.values()].map(({ account, timeMs, achievedAt }, _, all) => ({
      rank: 1 + all.findIndex((other) => other.timeMs === timeMs),
      userId: account.userId,
      displayName: account.displayName,
      timeMs,
      achievedAt,
    }));
    return {
      entries: entries.slice(0, LISTED_COUNT),
      ownEntry: entries.find(({ userId }) => userId === ownAccount?.userId) ?? null,
    };
  }

  return {
    getLeaderboard,

    addScore(account, submission) {
      const original = listAccountScores(account).find(
        ({ sessionId }) => sessionId === submission.sessionId,
      );
      const score = original ?? { ...submission, account, key: getLeaderboardKey(submission) };
      const previousBestMs = getLeaderboard(score, account).ownEntry?.timeMs ?? Infinity;
      if (!original) scores.push(score);
      const { rank, timeMs } = getLeaderboard(score, account).ownEntry;
      const isNewBest = timeMs < previousBestMs;
      if (isNewBest && rank <= LISTED_COUNT) notifyListeners(score);
      return { rank, bestTimeMs: timeMs, isNewBest };
    },

    removeScores(account) {
      const removedScores = listAccountScores(account);
      scores = scores.filter((score) => score.account !== account);
      removedScores.forEach(notifyListeners);
    },

    notifyAccountChange: (account) => listAccountScores(account).forEach(notifyListeners),

    listScores: () =>
      scores.map(({ account, sessionId, timeMs }) => ({
        userId: account.userId,
        sessionId,
        timeMs,
      })),

    /** Calls `listener(key)` with the key of each leaderboard that changes. */
    subscribe: changes.subscribe,
  };
}

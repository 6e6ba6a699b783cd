import { getLeaderboardKey } from '../utils/leaderboards.js';
import { useAccount } from './AccountContext.js';
import { getUnsubmittedScores, useProgress } from './progress.js';
import { useScoreQueue } from './ScoreQueueContext.js';

/** Returns the best times that were set while signed out, and a function that submits scores. */
export function useLocalBests() {
  const { account } = useAccount();
  const { enqueueScore } = useScoreQueue();
  const { bestTimes, assignBestTimes } = useProgress();

  /** Queues before it assigns: if the app ends in between, the times are offered again. */
  async function submitScores(scores) {
    const saveResults = await Promise.all(scores.map(enqueueScore));
    const bestTimeKeys = scores
      .filter((score, index) => saveResults[index])
      .filter((score) => bestTimes[getLeaderboardKey(score)]?.sessionId === score.sessionId)
      .map(getLeaderboardKey);
    assignBestTimes(bestTimeKeys, account.userId);
  }

  return { localBests: getUnsubmittedScores(bestTimes), submitScores };
}

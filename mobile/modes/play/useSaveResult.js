import { useAccount } from '../../contexts/AccountContext.js';
import { progressRecord } from '../../contexts/progress.js';
import { applyScore, evaluateScore } from '../../contexts/progressRules.js';
import { useRecordStore } from '../../contexts/RecordsContext.js';
import { useScoreQueue } from '../../contexts/ScoreQueueContext.js';
import { useSelectedLeaderboard } from '../../contexts/SelectedLeaderboardContext.js';
import { getScore } from './session.js';

/**
 * Returns `saveResult(solvedSession)`, which stores the queue entry and the progress, and then
 * resolves to `{ score, isAssisted, isNewBest, previousBestMs, unlockedDimension }`.
 */
export function useSaveResult() {
  const progressStore = useRecordStore(progressRecord);
  const { account } = useAccount();
  const { enqueueScore } = useScoreQueue();
  const { setSelectedLeaderboard } = useSelectedLeaderboard();

  return async (session) => {
    const { dimension, difficulty, isAssisted } = session;
    const score = getScore(session);
    const userId = account?.userId ?? null;
    const evaluation = evaluateScore(progressStore.getState(), score, { isAssisted });

    setSelectedLeaderboard({ dimension, difficulty });
    await Promise.all([
      isAssisted ? null : enqueueScore(score),
      progressStore.updateState((progress) => applyScore(progress, score, { userId, isAssisted })),
    ]);
    return { score, isAssisted, ...evaluation };
  };
}

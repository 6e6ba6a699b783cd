import { useAccount } from '../contexts/AccountContext.js';
import { useSubmissionStatus } from '../contexts/ScoreQueueContext.js';
import { ShareButton } from './ShareButton.js';

/** A ShareButton that appears once the server has ranked `score`. */
export function ShareScoreButton({ score }) {
  const { account } = useAccount();
  const status = useSubmissionStatus(score.sessionId);
  if (!account || status?.state !== 'ranked') return null;
  return <ShareButton leaderboard={score} bestTimeMs={status.bestTimeMs} />;
}

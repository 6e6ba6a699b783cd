import { formatDuration } from '../../utils/format.js';
import { formatLeaderboard } from '../../utils/leaderboards.js';
import { PAUSE_LIMIT_MINUTES } from './rules.js';

export const ABANDON_MESSAGES = {
  timeout: `It was paused for more than ${PAUSE_LIMIT_MINUTES} minutes. No time was recorded.`,
  quit: 'You quit, so no time was recorded.',
  reset: 'You reset your progress. No time was recorded.',
};

/** Formats a paused session as "6D · Hard at 0:42.3". */
export function formatPausedSession(session) {
  return `${formatLeaderboard(session)} at ${formatDuration(session.elapsedMs, 1)}`;
}

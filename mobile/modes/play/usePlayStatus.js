import { useNavigation } from '@react-navigation/native';

import { useProgress } from '../../contexts/progress.js';
import { getLatestBestTime } from '../../contexts/progressRules.js';
import { formatDuration } from '../../utils/format.js';
import { formatLeaderboard } from '../../utils/leaderboards.js';
import { formatPausedSession } from './messages.js';
import { useSessionInState } from './SessionStoreContext.js';

/** The badge of the Home card: a session to continue, or else the latest best time. */
export function usePlayStatus() {
  const navigation = useNavigation();
  const pausedSession = useSessionInState('paused');
  const progress = useProgress();

  if (pausedSession) {
    return {
      badge: 'Continue',
      icon: 'play',
      detail: formatPausedSession(pausedSession),
      onPress: () => navigation.navigate('PlaySession'),
    };
  }

  const bestTime = getLatestBestTime(progress);
  if (!bestTime) return null;
  return {
    badge: `${Math.max(...progress.unlocked)}D unlocked`,
    detail: `${formatLeaderboard(bestTime)} best ${formatDuration(bestTime.timeMs)}`,
  };
}

import { useNavigation } from '@react-navigation/native';

import { useProgress } from '../../contexts/progress.js';
import { formatDuration } from '../../utils/format.js';
import { formatLeaderboard, parseLeaderboardKey } from '../../utils/leaderboards.js';
import { formatPausedSession } from './messages.js';
import { useSessionInState } from './SessionStoreContext.js';

/** The badge of the Home card: a session to continue, or else the latest best time. */
export function usePlayStatus() {
  const navigation = useNavigation();
  const pausedSession = useSessionInState('paused');
  const { unlocked, bestTimes } = useProgress();

  if (pausedSession) {
    return {
      badge: 'Continue',
      icon: 'play',
      detail: formatPausedSession(pausedSession),
      onPress: () => navigation.navigate('PlaySession'),
    };
  }

  const [latestEntry] = Object.entries(bestTimes).sort(
    ([, a], [, b]) => Date.parse(b.achievedAt) - Date.parse(a.achievedAt),
  );
  if (!latestEntry) return null;
  const [key, { timeMs }] = latestEntry;
  return {
    badge: `${Math.max(...unlocked)}D unlocked`,
    detail: `${formatLeaderboard(parseLeaderboardKey(key))} best ${formatDuration(timeMs)}`,
  };
}

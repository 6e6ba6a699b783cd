import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function LeaderboardScreen() {
  return (
    <Screen>
      <ScreenHeader title="Leaderboard" />
    </Screen>
  );
}

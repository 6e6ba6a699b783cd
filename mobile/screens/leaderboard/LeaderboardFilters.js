import { memo } from 'react';

import { DifficultySelector } from '../../components/DifficultySelector.js';
import { DimensionSelector } from '../../components/DimensionSelector.js';
import { useSelectedLeaderboard } from '../../contexts/SelectedLeaderboardContext.js';
import { colors } from '../../utils/theme.js';

export const LeaderboardFilters = memo(function LeaderboardFilters() {
  const { selectedLeaderboard: leaderboard, setSelectedLeaderboard } = useSelectedLeaderboard();
  return (
    <>
      <DimensionSelector
        accent={colors.play}
        value={leaderboard.dimension}
        onChange={(dimension) => setSelectedLeaderboard({ ...leaderboard, dimension })}
      />
      <DifficultySelector
        value={leaderboard.difficulty}
        onChange={(difficulty) => setSelectedLeaderboard({ ...leaderboard, difficulty })}
      />
    </>
  );
});

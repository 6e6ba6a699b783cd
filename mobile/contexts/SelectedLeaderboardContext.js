import { createContext, use, useMemo, useState } from 'react';

const SelectedLeaderboardContext = createContext(null);

/** Holds the dimension and difficulty that the Leaderboard screen shows. */
export function SelectedLeaderboardProvider({ children }) {
  const [selectedLeaderboard, setSelectedLeaderboard] = useState({
    dimension: 3,
    difficulty: 'easy',
  });
  const value = useMemo(
    () => ({ selectedLeaderboard, setSelectedLeaderboard }),
    [selectedLeaderboard],
  );
  return <SelectedLeaderboardContext value={value}>{children}</SelectedLeaderboardContext>;
}

export function useSelectedLeaderboard() {
  return use(SelectedLeaderboardContext);
}

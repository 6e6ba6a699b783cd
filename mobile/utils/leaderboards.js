export const DIFFICULTIES = ['easy', 'normal', 'hard'];

export const DIFFICULTY_LABELS = { easy: 'Easy', normal: 'Normal', hard: 'Hard' };

/** Returns the key of a leaderboard in stored records, such as "4-easy". */
export function getLeaderboardKey({ dimension, difficulty }) {
  return `${dimension}-${difficulty}`;
}

export function parseLeaderboardKey(key) {
  const [dimension, difficulty] = key.split('-');
  return { dimension: Number(dimension), difficulty };
}

/** Formats a leaderboard as "4D · Easy". */
export function formatLeaderboard({ dimension, difficulty }) {
  return `${dimension}D · ${DIFFICULTY_LABELS[difficulty]}`;
}

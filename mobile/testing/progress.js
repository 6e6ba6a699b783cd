import { randomUUID } from 'node:crypto';

/** Returns a stored progress record with a best time for each key of `timesMs`, such as "4-easy". */
export function createProgress(highestDimension, timesMs = {}) {
  const bestTimes = Object.entries(timesMs).map(([key, timeMs], index) => [
    key,
    {
      timeMs,
      sessionId: randomUUID(),
      achievedAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
      userId: null,
    },
  ]);
  return {
    unlocked: [3, 4, 5, 6].filter((dimension) => dimension <= highestDimension),
    bestTimes: Object.fromEntries(bestTimes),
  };
}

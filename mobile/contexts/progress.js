import * as v from 'valibot';

import { DIMENSIONS } from '../hypercube/geometry.js';
import { DIFFICULTIES, getLeaderboardKey } from '../utils/leaderboards.js';
import { createListSchema, createMapSchema } from '../utils/schemas.js';
import { assignOwner, INITIAL_PROGRESS } from './progressRules.js';
import { useRecord } from './RecordsContext.js';

export { getUnsubmittedScores } from './progressRules.js';

const LEADERBOARD_KEYS = DIMENSIONS.flatMap((dimension) =>
  DIFFICULTIES.map((difficulty) => getLeaderboardKey({ dimension, difficulty })),
);

/** Dimensions unlock in order, so the highest stored one implies all below it. */
const unlockedSchema = v.pipe(
  createListSchema(v.picklist(DIMENSIONS)),
  v.transform((stored) =>
    DIMENSIONS.filter((dimension) => dimension <= Math.max(DIMENSIONS[0], ...stored)),
  ),
);

/** `userId` is null for a time set while signed out. */
const bestTimeSchema = v.object({
  timeMs: v.pipe(v.number(), v.integer(), v.minValue(0)),
  sessionId: v.string(),
  achievedAt: v.pipe(v.string(), v.isoTimestamp()),
  userId: v.fallback(v.nullable(v.string()), null),
});

const bestTimesSchema = v.fallback(
  createMapSchema(v.picklist(LEADERBOARD_KEYS), bestTimeSchema),
  {},
);

export const progressRecord = {
  key: 'progress',
  version: 1,
  schema: v.object({
    unlocked: v.fallback(unlockedSchema, INITIAL_PROGRESS.unlocked),
    bestTimes: bestTimesSchema,
    assistedBestTimes: bestTimesSchema,
    prefersStepButtons: v.fallback(v.boolean(), false),
  }),
};

export function useProgress() {
  const [progress, updateProgress] = useRecord(progressRecord);
  return {
    ...progress,
    assignBestTimes: (keys, userId) =>
      updateProgress((current) => assignOwner(current, keys, userId)),
    setPrefersStepButtons: (prefersStepButtons) =>
      updateProgress((current) => ({ ...current, prefersStepButtons })),
    resetProgress: () => updateProgress((current) => ({ ...current, ...INITIAL_PROGRESS })),
  };
}

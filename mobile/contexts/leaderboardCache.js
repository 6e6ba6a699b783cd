import * as v from 'valibot';

import { createListSchema, createMapSchema } from '../utils/schemas.js';

const entrySchema = v.object({
  rank: v.number(),
  userId: v.string(),
  displayName: v.string(),
  timeMs: v.number(),
  achievedAt: v.string(),
});

/** `userId` is the user whom the list was fetched for, and whom `ownEntry` belongs to. */
const cachedListSchema = v.object({
  entries: createListSchema(entrySchema),
  ownEntry: v.fallback(v.nullable(entrySchema), null),
  userId: v.fallback(v.nullable(v.string()), null),
  fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** `lists` maps a leaderboard key to the last list that was fetched. */
export const leaderboardCacheRecord = {
  key: 'leaderboardCache',
  version: 1,
  schema: v.object({ lists: createMapSchema(v.string(), cachedListSchema) }),
};

/** Removes the own entry of every user but `userId`. Returns `cache` itself if there is none. */
export function removeOtherOwnEntries(cache, userId) {
  const changedLists = Object.entries(cache.lists)
    .filter(([, list]) => list.userId !== null && list.userId !== userId)
    .map(([key, list]) => [key, { ...list, ownEntry: null, userId: null }]);
  if (changedLists.length === 0) return cache;
  return { lists: { ...cache.lists, ...Object.fromEntries(changedLists) } };
}

import { displaySettingsRecord } from './contexts/displaySettings.js';
import { leaderboardCacheRecord } from './contexts/leaderboardCache.js';
import { progressRecord } from './contexts/progress.js';
import { scoreQueueRecord } from './contexts/scoreQueue.js';
import { sandboxRecord } from './modes/sandbox/sandboxRecord.js';

/** Everything that the app keeps in AsyncStorage. */
export const RECORDS = [
  displaySettingsRecord,
  sandboxRecord,
  progressRecord,
  scoreQueueRecord,
  leaderboardCacheRecord,
];

import { DIMENSIONS } from '../hypercube/geometry.js';
import { DIFFICULTIES } from '../utils/leaderboards.js';
import { createMemoryServer } from './memoryServer.js';

const SAMPLE_PLAYER_COUNT = 60;

/** Returns an in-memory server with sample players on every leaderboard. */
export function createSampleServer() {
  const server = createMemoryServer();
  for (const dimension of DIMENSIONS) {
    DIFFICULTIES.forEach((difficulty, difficultyIndex) => {
      const fastestMs = dimension * 2000 + difficultyIndex * 3000;
      for (let index = 0; index < SAMPLE_PLAYER_COUNT; index++) {
        server.addPlayer(`Sample ${index + 1}`, { dimension, difficulty }, fastestMs + index * 470);
      }
    });
  }
  return server;
}

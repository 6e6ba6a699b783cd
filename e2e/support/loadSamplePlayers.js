import { execSync } from 'node:child_process';

import { SERVER_ENV } from './servers.js';

/** Playwright's global setup: 80 sample players on each leaderboard but 6D Hard, which stays empty. */
export default function loadSamplePlayers() {
  execSync('poetry -C server run python manage.py load_sample_players --settings dev.settings', {
    env: { ...process.env, ...SERVER_ENV },
  });
}

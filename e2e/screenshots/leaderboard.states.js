import { test } from '@playwright/test';

import { openApp, openTab, pressButton, selectOption } from '../support/app.js';
import {
  createPlayer,
  createScore,
  deletePlayers,
  openAppSignedIn,
  refuseRequests,
  stallRequests,
} from '../support/online.js';
import { captureState } from './captureState.js';

const LONG_NAME = 'Maximiliana Wolfgang';

async function openLeaderboard(page, expectedText = 'Live') {
  await openTab(page, 'Leaderboard');
  await page.getByText(expectedText).waitFor();
}

async function openWithTimes(page, displayName, scores) {
  await openAppSignedIn(page, await createPlayer(displayName, scores));
  await openLeaderboard(page);
}

test.afterEach(deletePlayers);

captureState('leaderboard-loading', async (page) => {
  await stallRequests(page, '/leaderboard');
  await openApp(page);
  await openLeaderboard(page, 'Updating…');
});

captureState('leaderboard-signed-out', async (page) => {
  await openApp(page);
  await openLeaderboard(page);
});

captureState('leaderboard-empty', async (page) => {
  await openWithTimes(page, 'Robin', []);
  await selectOption(page, '6D');
  await selectOption(page, 'Hard');
  await page.getByText('No times yet').waitFor();
});

captureState('leaderboard-own-row-inside', async (page) => {
  await openWithTimes(page, 'Robin', [{ dimension: 4, timeMs: 6900 }]);
  await selectOption(page, '4D');
  await page.getByTestId('own-row').waitFor();
});

captureState('leaderboard-own-row-outside', (page) =>
  openWithTimes(page, LONG_NAME, [{ timeMs: 83_420 }]),
);

captureState('leaderboard-no-own-time', (page) => openWithTimes(page, 'Robin', []));

captureState('leaderboard-own-time-queued', async (page) => {
  const credentials = await createPlayer('Robin');
  const entries = [createScore({ userId: credentials.userId })];
  await refuseRequests(page, '/scores', 500, 'server_error');
  await openAppSignedIn(page, credentials, { scoreQueue: { entries } });
  await openLeaderboard(page);
});

captureState('leaderboard-cached', async (page) => {
  await openWithTimes(page, 'Robin', [{ timeMs: 37_420 }]);
  await page.context().setOffline(true);
  await page.getByText('cached at').waitFor();
});

captureState('leaderboard-offline', async (page) => {
  await openApp(page);
  await page.context().setOffline(true);
  await openLeaderboard(page, 'Leaderboard unavailable offline');
});

captureState('leaderboard-server-error', async (page) => {
  await refuseRequests(page, '/leaderboard', 500, 'server_error');
  await openApp(page);
  await openLeaderboard(page, 'Retry');
});

captureState('leaderboard-share-failed', async (page) => {
  await openWithTimes(page, 'Robin', [{ timeMs: 37_420 }]);
  await page.context().setOffline(true);
  await pressButton(page, 'Share your best time');
  await page.getByText('Could not share').waitFor();
});

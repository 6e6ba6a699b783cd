import { test } from '@playwright/test';

import { openApp } from '../support/app.js';
import {
  createPlayer,
  deletePlayers,
  openAppSignedIn,
  refuseRequests,
  stallRequests,
} from '../support/online.js';
import { startPuzzle } from '../support/play.js';
import { solvePuzzle } from '../support/playSolver.js';
import { captureState } from './captureState.js';

async function solveUntilStatus(page, statusText) {
  await startPuzzle(page, 3, 'Normal');
  await solvePuzzle(page);
  await page.getByText(statusText).filter({ visible: true }).scrollIntoViewIfNeeded();
}

async function solveSignedIn(page, statusText) {
  await openAppSignedIn(page, await createPlayer('Robin'));
  await solveUntilStatus(page, statusText);
}

test.afterEach(deletePlayers);

captureState('result-submission-sending', async (page) => {
  await stallRequests(page, '/scores');
  await solveSignedIn(page, 'Sending your time');
});

captureState('result-submission-ranked', (page) => solveSignedIn(page, 'on the leaderboard'));

captureState('result-submission-queued', async (page) => {
  await refuseRequests(page, '/scores', 500, 'server_error');
  await solveSignedIn(page, 'Score queued');
});

captureState('result-submission-not-accepted', async (page) => {
  await refuseRequests(page, '/scores', 422, 'implausible');
  await solveSignedIn(page, 'Score not accepted');
});

captureState('result-submission-signed-out', async (page) => {
  await openApp(page);
  await solveUntilStatus(page, 'Sign in to submit');
});

import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, pressButton, selectOption } from './support/app.js';
import {
  api,
  createPlayer,
  createScore,
  deletePlayers,
  fillField,
  openAppSignedIn,
  signInAsNewPlayer,
} from './support/online.js';
import { getDimensionCard, startPuzzle } from './support/play.js';
import { solvePuzzle } from './support/playSolver.js';

const LIVE_UPDATE_TIMEOUT_MS = 3000;

const getList = (page) => page.getByRole('region', { name: /^Best times/ });
const getOwnRow = (page) => page.getByTestId('own-row');

test.afterEach(deletePlayers);

test('acceptance check 9: an offline solve is queued, and is listed once after reconnecting', async ({
  page,
  context,
}) => {
  const player = await createPlayer('Offline Solver');
  await openAppSignedIn(page, player);
  await context.setOffline(true);
  await startPuzzle(page, 3, 'Normal');
  const time = await solvePuzzle(page);
  await expect(page.getByText('Score queued')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(/^Rank \d+ on the leaderboard/)).toBeVisible();
  await pressButton(page, 'Leaderboard');
  await expect(getOwnRow(page)).toContainText(time);
  await expect(getList(page).getByRole('group', { name: 'Offline Solver' })).toHaveCount(1);
});

test('acceptance check 10: signed out, the list shows with "Sign in to submit"', async ({
  page,
}) => {
  await openApp(page);

  await openTab(page, 'Leaderboard');

  await expect(getList(page).getByRole('group', { name: /^Rank \d+,/ })).toHaveCount(50);
  await expect(getButton(page, 'Sign in to submit')).toBeVisible();
});

test('from first launch to deletion, after which local progress remains', async ({ page }) => {
  await openApp(page);
  await startPuzzle(page, 3, 'Normal');
  const time = await solvePuzzle(page);

  await test.step('sign in and submit the local best', async () => {
    await pressButton(page, 'Sign in to submit');
    await signInAsNewPlayer(page);
    await page.getByRole('button', { name: /^Continue as Player/ }).click();
    await pressButton(page, 'Submit time');
    await expect(page.getByText(/^Rank \d+ on the leaderboard/)).toBeVisible();
    await pressButton(page, 'Home');
  });

  await test.step('rename', async () => {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /^Change name/ }).click();
    await fillField(page, 'Display name', 'Renamed Solver');
    await pressButton(page, 'Save name');
    await openTab(page, 'Leaderboard');
    await expect(getList(page).getByRole('group', { name: 'Renamed Solver' })).toContainText(time);
  });

  await test.step('delete the account', async () => {
    await openTab(page, 'Settings');
    await pressButton(page, 'Delete account and online scores');
    await pressButton(page, 'Delete account');
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await openTab(page, 'Leaderboard');
    await expect(getList(page).getByRole('group', { name: /^Rank \d+,/ })).toHaveCount(50);
    await expect(getList(page)).not.toContainText('Renamed Solver');
  });

  await page.reload();
  await openTab(page, 'Play');
  await selectOption(page, 'Normal');
  await expect(getDimensionCard(page, 3)).toContainText(time);
  await expect(getDimensionCard(page, 4)).toBeEnabled();
});

test('a queued score is not credited to the next user who signs in', async ({ page, context }) => {
  await openAppSignedIn(page, await createPlayer('First User'));
  await context.setOffline(true);
  await startPuzzle(page, 3, 'Normal');
  await solvePuzzle(page);
  await pressButton(page, 'Home');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await context.setOffline(false);

  await pressButton(page, 'Sign in');
  await signInAsNewPlayer(page);
  await page.getByRole('button', { name: /^Continue as Player/ }).click();
  await openTab(page, 'Leaderboard');

  await expect(page.getByText('Not ranked here yet')).toBeVisible();
});

test("a second client's top time appears on an open Leaderboard within 3 s", async ({ page }) => {
  const rival = await createPlayer('Second Client');
  await openApp(page);
  await openTab(page, 'Leaderboard');
  await selectOption(page, '5D');
  await expect(page.getByText('Live')).toBeVisible();

  // Opening the connection causes one refetch, which can hide a lost notification. Two times cannot.
  for (const [timeMs, time] of [
    [1900, '0:01.90'],
    [1800, '0:01.80'],
  ]) {
    await api.submitScore(rival.token, createScore({ dimension: 5, timeMs }));

    await expect(page.getByRole('group', { name: `Rank 1, Second Client, ${time}` })).toBeVisible({
      timeout: LIVE_UPDATE_TIMEOUT_MS,
    });
  }
});

test("Share on the own row opens the server's score card", async ({ page, request }) => {
  await openAppSignedIn(page, await createPlayer('Robin', [{ timeMs: 37_420 }]));
  await openTab(page, 'Leaderboard');

  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Share your best time');

  const popup = await popupPromise;
  await popup.waitForURL(/score-cards/);
  expect((await request.get(popup.url())).headers()['content-type']).toBe('image/png');
});

test('the switches of the in-memory API take the Leaderboard offline', async ({ page }) => {
  await openApp(page, { path: '/?api=memory' });
  await openTab(page, 'Leaderboard');
  await expect(page.getByText('Sample 1', { exact: true })).toBeVisible();

  await pressButton(page, 'In-memory API');
  await selectOption(page, 'Offline');
  await pressButton(page, 'Done');

  await expect(page.getByText('cached at')).toBeVisible();
});

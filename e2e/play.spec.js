import { expect, test } from '@playwright/test';

import { createProgress } from '../mobile/testing/progress.js';
import { getButton, openApp, openTab, pressButton, setVisibility } from './support/app.js';
import { getCube, getDimensionCard, startPuzzle, swipeCube } from './support/play.js';
import { solvePuzzle, stopCube } from './support/playSolver.js';

test('3D Easy is solved by touch from what is drawn, and the unlock survives a restart', async ({
  page,
}) => {
  await openApp(page);
  await startPuzzle(page, 3, 'Easy');

  console.log(`3D Easy solved in ${await solvePuzzle(page)}`);

  await expect(page.getByText('4D is unlocked')).toBeVisible();
  await page.reload();
  await openTab(page, 'Play');
  await expect(getDimensionCard(page, 4)).toBeEnabled();
});

test('6D Hard is solved by touch from what is drawn', async ({ page }) => {
  test.slow();
  await openApp(page, { records: { progress: createProgress(6) } });
  await startPuzzle(page, 6, 'Hard');

  console.log(`6D Hard solved in ${await solvePuzzle(page)}`);

  await expect(page.getByText('New best')).toBeVisible();
});

test('the tutorial is completed by touch and leads into 3D Easy', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Play');
  await pressButton(page, 'Learn to play');

  await swipeCube(page, -1250);
  await stopCube(page);
  await pressButton(page, 'Play 3D Easy');

  await expect(page.getByRole('heading', { name: '3D · Easy' })).toBeVisible();
});

test('the background pauses the session and hides the cube', async ({ page }) => {
  await openApp(page);
  await startPuzzle(page);

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');

  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(getCube(page)).toBeHidden();
});

test.describe('on a 320×568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the row of axes scrolls to the selected one', async ({ page }) => {
    await openApp(page, { records: { progress: createProgress(6) } });
    await startPuzzle(page, 6);

    for (let count = 0; count < 14; count++) await pressButton(page, 'Next axis');

    await expect(page.getByRole('radio', { name: 'x 5, x 6' })).toBeInViewport({ ratio: 0.9 });
  });

  test('Result shows every action without scrolling', async ({ page }) => {
    await openApp(page);
    await startPuzzle(page);

    await solvePuzzle(page);

    await expect(getButton(page, 'Leaderboard')).toBeInViewport({ ratio: 1 });
  });
});

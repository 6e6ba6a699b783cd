import { expect } from '@playwright/test';

import { stopRotation } from '../../mobile/testing/puzzleSolver.js';
import { pressButton } from './app.js';
import { swipeCube } from './play.js';

/** Puts every solve above the 1,500 ms that the server requires of a score. */
const REACTION_TIME_MS = 500;

/** Reads the inset's trails and the meter, after the frames that draw the last input. */
function readBoard(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const meter = document.querySelector('[role="progressbar"][aria-label="Stillness"]');
    const paths = [...document.querySelectorAll('[data-testid="inset-trails"]')];
    const trails = paths.map((path) => path.getAttribute('d')).join('');
    return meter && { trails, meterText: meter.textContent };
  });
}

/** Swipes the running puzzle until the hold starts. */
export async function stopCube(page) {
  await expect(page.getByRole('progressbar', { name: 'Stillness' })).toBeVisible();
  await stopRotation({
    readBoard: () => readBoard(page),
    swipe: (velocityX) => swipeCube(page, velocityX),
    selectNextAxis: () => pressButton(page, 'Next axis'),
  });
}

/** Solves the running puzzle by touch, from what is drawn. Returns the time that Result shows. */
export async function solvePuzzle(page) {
  await page.waitForTimeout(REACTION_TIME_MS);
  await stopCube(page);
  const time = page.getByText('Still in', { exact: true }).locator('+ *');
  await expect(time).toBeVisible();
  return time.textContent();
}

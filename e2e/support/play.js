import { expect } from '@playwright/test';

import { openTab, pressControl, selectOption } from './app.js';
import { dragFingers, getCenter } from './touch.js';

const TOUCH_INTERVAL_SECONDS = 0.016;
const MIN_STEP_COUNT = 6;
const MIN_SWIPE_DISTANCE = 12;

export const getDimensionCard = (page, dimension) =>
  page.getByRole('button', { name: new RegExp(`^${dimension}D `) });

export const getCube = (page) => page.getByRole('img', { name: /^\dD / });

/** Opens Play select and starts a puzzle. `difficulty` is the picker's label, such as "Hard". */
export async function startPuzzle(page, dimension = 3, difficulty = 'Easy') {
  await openTab(page, 'Play');
  await selectOption(page, difficulty);
  await pressControl(getDimensionCard(page, dimension));
  await expect(page.getByRole('timer')).not.toHaveText('0:00.0');
}

/** Swipes across the cube at `velocityX` px/s. A slow swipe lasts longer, to be recognized. */
export async function swipeCube(page, velocityX) {
  const stepDistance = velocityX * TOUCH_INTERVAL_SECONDS;
  const stepCount = Math.max(
    MIN_STEP_COUNT,
    Math.ceil(MIN_SWIPE_DISTANCE / Math.abs(stepDistance)),
  );
  const distance = stepDistance * stepCount;
  const { x, y } = await getCenter(getCube(page));
  await dragFingers(page, [{ x: x - distance / 2, y }], { x: distance, y: 0 }, stepCount);
}

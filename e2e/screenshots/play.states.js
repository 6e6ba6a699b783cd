import { expect } from '@playwright/test';

import { createProgress } from '../../mobile/testing/progress.js';
import { openApp, openTab, pressButton, selectOption, setVisibility } from '../support/app.js';
import { getDimensionCard, startPuzzle, swipeCube } from '../support/play.js';
import { solvePuzzle, stopCube } from '../support/playSolver.js';
import { captureState } from './captureState.js';

const PARTIAL_PROGRESS = createProgress(5, { '3-easy': 9810, '4-easy': 17_420 });
const FULL_PROGRESS = createProgress(6, {
  '3-easy': 9810,
  '4-easy': 17_420,
  '5-easy': 48_050,
  '6-easy': 94_730,
});
const STEP_BUTTON_PROGRESS = {
  ...FULL_PROGRESS,
  assistedBestTimes: FULL_PROGRESS.bestTimes,
  prefersStepButtons: true,
};

const openWithProgress = (page, progress) => openApp(page, { records: { progress } });

async function openPlaySelect(page, progress) {
  await openWithProgress(page, progress);
  await openTab(page, 'Play');
}

async function openPuzzle(page, progress, dimension, difficulty) {
  await openWithProgress(page, progress);
  await startPuzzle(page, dimension, difficulty);
}

async function leavePuzzle(page) {
  await openPuzzle(page, PARTIAL_PROGRESS, 5, 'Normal');
  await pressButton(page, 'Home');
}

async function expirePause(page) {
  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime(Date.now() + 31 * 60_000);
  await setVisibility(page, 'visible');
}

/** Stops the monotonic clock when the hold starts, which would otherwise end before the picture. */
function freezeClockOnHold(page) {
  return page.evaluate(() => {
    new MutationObserver(() => {
      if (!document.querySelector('[data-testid="hold-progress"]')) return;
      const frozenMs = performance.now();
      performance.now = () => frozenMs;
    }).observe(document.body, { childList: true, subtree: true });
  });
}

async function openResult(page, progress, dimension) {
  await openPuzzle(page, progress, dimension);
  await solvePuzzle(page);
}

/** The tutorial's states, in order, each with the input that leads there from the one before. */
const TUTORIAL_INPUTS = {
  stop: (page) => pressButton(page, 'Learn to play'),
  select: (page) => swipeCube(page, -1250),
  read: (page) => selectOption(page, 'x 2, x 3'),
  done: async (page) => {
    await swipeCube(page, 1000);
    await expect(page.getByText('Perfectly still')).toBeVisible();
  },
};

Object.keys(TUTORIAL_INPUTS).forEach((step, index) =>
  captureState(`play-tutorial-${step}`, async (page) => {
    await openPlaySelect(page, {});
    for (const sendInput of Object.values(TUTORIAL_INPUTS).slice(0, index + 1)) {
      await sendInput(page);
    }
  }),
);

captureState('home-with-progress', (page) => openWithProgress(page, PARTIAL_PROGRESS));
captureState('home-continue', leavePuzzle);

captureState('play-select-first-launch', (page) => openPlaySelect(page, {}));
captureState('play-select-partly-unlocked', (page) => openPlaySelect(page, PARTIAL_PROGRESS));
captureState('play-select-all-unlocked', (page) => openPlaySelect(page, FULL_PROGRESS));

captureState('play-select-step-buttons', async (page) => {
  await openPlaySelect(page, STEP_BUTTON_PROGRESS);
  await page.getByRole('switch', { name: 'Step buttons' }).scrollIntoViewIfNeeded();
});

captureState('play-select-continue', async (page) => {
  await leavePuzzle(page);
  await openTab(page, 'Play');
});

captureState('play-select-replace-confirmation', async (page) => {
  await leavePuzzle(page);
  await openTab(page, 'Play');
  await getDimensionCard(page, 3).click();
});

captureState('play-select-abandoned', async (page) => {
  await leavePuzzle(page);
  await expirePause(page);
  await openTab(page, 'Play');
});

captureState('play-running-3d', (page) => openPuzzle(page, {}, 3));

captureState('play-running-6d', async (page) => {
  await openPuzzle(page, FULL_PROGRESS, 6, 'Hard');
  await swipeCube(page, 200);
  await selectOption(page, 'x 2, x 5');
  await swipeCube(page, -530);
});

captureState('play-step-buttons', (page) => openPuzzle(page, STEP_BUTTON_PROGRESS, 5));

captureState('play-holding', async (page) => {
  await openPuzzle(page, PARTIAL_PROGRESS, 4);
  await freezeClockOnHold(page);
  await stopCube(page);
});

captureState('play-paused', async (page) => {
  await openPuzzle(page, FULL_PROGRESS, 6, 'Hard');
  await pressButton(page, 'Pause');
});

captureState('play-abandoned', async (page) => {
  await openPuzzle(page, FULL_PROGRESS, 6, 'Hard');
  await expirePause(page);
});

captureState('result-first-solve', (page) => openResult(page, {}, 3));
captureState('result-new-best', (page) =>
  openResult(page, createProgress(5, { '4-easy': 77_420 }), 4),
);
captureState('result-slower', (page) => openResult(page, createProgress(4, { '3-easy': 1510 }), 3));
captureState('result-6d', (page) => openResult(page, createProgress(6), 6));
captureState('result-step-buttons', (page) => openResult(page, { prefersStepButtons: true }, 3));

captureState('settings-reset-confirmation', async (page) => {
  await openWithProgress(page, PARTIAL_PROGRESS);
  await openTab(page, 'Settings');
  await pressButton(page, 'Reset local progress');
});

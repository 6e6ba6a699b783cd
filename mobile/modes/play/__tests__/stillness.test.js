import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { createIdentityPose } from '../../../hypercube/geometry.js';
import { advanceTime, renderApp } from '../../../testing/app.js';
import { getMeterText, startPuzzle, swipeCube } from '../../../testing/play.js';
import { createPuzzle } from '../puzzle.js';

jest.mock('../puzzle.js');

async function startWithRates(rates, difficulty, appOptions) {
  createPuzzle.mockReturnValue({ rates, initialPose: createIdentityPose(3) });
  await renderApp(appOptions);
  await startPuzzle(3, difficulty);
}

/** Starts an Easy puzzle, and brings every rate under 0.05 just after 2 s on the timer. */
async function startHold(appOptions) {
  await startWithRates([0.5, 0.04, -0.04], 'Easy', appOptions);
  await advanceTime(2000);
  await swipeCube(-1200);
}

test('acceptance check 7: a rate of 0.02 on Hard is not solved after 2 s', async () => {
  await startWithRates([0.02, 0, 0], 'Hard');

  await advanceTime(2000);

  expect(getMeterText()).toBe('0.020, goal 0.010');
  expect(screen.getByRole('timer')).toHaveTextContent('0:02.0');
});

test('acceptance check 8: a hold of 1 s on Easy opens Result with the time at its end', async () => {
  await startHold();

  await advanceTime(5000);

  expect(screen.getByText(/^0:03\.0\d$/)).toBeVisible();
});

test('acceptance check 8: the timer on screen stops at the end of the hold', async () => {
  // A write that never finishes keeps the Play screen open after the solve.
  await startHold({ storage: { ...createMemoryStorage(), setItem: () => new Promise(() => {}) } });

  await advanceTime(5000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:03.0');
});

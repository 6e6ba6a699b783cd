import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOLD_DURATION_MS } from '../modes/play/rules.js';
import { advanceTime, openTab, pressButton, selectOption } from './app.js';
import { getPaths } from './canvas.js';
import { stopRotation } from './puzzleSolver.js';

const SWIPE_INTERVAL_MS = 50;
/** Puts every solve above the 1,500 ms that the server requires of a score. */
const REACTION_TIME_MS = 500;

/** Opens Play select and starts a puzzle. `difficulty` is the picker's label, such as "Hard". */
export async function startPuzzle(dimension = 3, difficulty = 'Easy') {
  await openTab('Play');
  await selectOption(difficulty);
  await pressButton(new RegExp(`^${dimension}D `));
}

/** Swipes over the cube at `velocityX` px/s. `endEvent` overrides fields of the last event. */
export async function swipeCube(velocityX, endEvent) {
  const motion = { velocityX, translationX: velocityX / 10 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('cube-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...motion },
      { state: State.END, ...motion, ...endEvent },
    ]),
  );
  await advanceTime(SWIPE_INTERVAL_MS);
}

export function getMeterText() {
  return screen.getByRole('progressbar', { name: 'Stillness' }).props['aria-valuetext'];
}

/** Swipes the running puzzle until the hold starts. */
export function stopCube() {
  return stopRotation({
    readBoard: async () => ({
      trails: getPaths('inset-trails').join(''),
      meterText: getMeterText(),
    }),
    swipe: swipeCube,
    selectNextAxis: () => pressButton('Next axis'),
  });
}

/** Solves the running puzzle and waits for Result. A larger `delayMs` gives a slower time. */
export async function solvePuzzle(delayMs = REACTION_TIME_MS) {
  await advanceTime(delayMs);
  await stopCube();
  await advanceTime(HOLD_DURATION_MS);
  await advanceTime(SWIPE_INTERVAL_MS);
}

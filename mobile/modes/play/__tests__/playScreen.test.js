import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../testing/app.js';
import { setAppState } from '../../../testing/appState.js';
import { mockBackHandler, pressAndroidBack } from '../../../testing/backButton.js';
import { getDrawnVertices } from '../../../testing/canvas.js';
import { getMeterText, startPuzzle, stopCube, swipeCube } from '../../../testing/play.js';
import { playLightHaptic } from '../../../utils/haptics.js';

jest.mock('../../../utils/haptics.js');

const MINUTE_MS = 60_000;

const getTimerSeconds = () => Number(screen.getByRole('timer').props.children.split(':')[1]);
const queryButton = (name) => screen.queryByRole('button', { name });

/** Lets time pass as in a suspended app: the wall clock advances and no timer fires. */
async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

beforeEach(async () => {
  mockBackHandler();
  await renderApp();
  await startPuzzle();
});

describe('while running', () => {
  test('the cube turns', async () => {
    const vertices = getDrawnVertices();

    await advanceTime(100);

    expect(getDrawnVertices()).not.toBe(vertices);
  });

  test('the tabs are hidden', () => {
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('timer and meter updates do not render the screen', async () => {
    // A render of the screen gives its Pause button a new handler.
    const getPauseProps = () => screen.UNSAFE_getAllByProps({ icon: 'pause' }).at(-1).props;
    const pauseProps = getPauseProps();

    await advanceTime(500);
    await stopCube();

    expect(getPauseProps()).toBe(pauseProps);
  });

  test('a wall-clock change does not alter the timer', async () => {
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:01.0');
  });

  test('Next axis cycles through the planes', async () => {
    for (const plane of ['x 1, x 3', 'x 2, x 3', 'x 1, x 2']) {
      await pressButton('Next axis');
      expect(screen.getByLabelText(`Selected axis ${plane}`)).toBeVisible();
    }
  });

  test('a plane that was selected directly and swiped is marked as changed', async () => {
    await selectOption('x 2, x 3');

    await swipeCube(300);

    expect(screen.getByRole('radio', { name: /changed/ })).toHaveAccessibleName(
      'x 2, x 3, changed',
    );
  });

  test('a swipe shows its change briefly', async () => {
    await swipeCube(-530);
    expect(screen.getByText('−0.212')).toBeVisible();

    await advanceTime(1200);

    expect(screen.queryByText('−0.212')).toBeNull();
  });

  test('selecting another plane hides the change of the last swipe', async () => {
    await swipeCube(-530);

    await pressButton('Next axis');

    expect(screen.queryByText('−0.212')).toBeNull();
  });

  test('a swipe plays one light haptic', async () => {
    await swipeCube(300);

    expect(playLightHaptic).toHaveBeenCalledTimes(1);
  });

  test('a cancelled swipe applies nothing', async () => {
    await swipeCube(900, { state: State.CANCELLED });

    expect(screen.queryByRole('radio', { name: /changed/ })).toBeNull();
  });

  test('the meter shows the hold', async () => {
    await stopCube();

    expect(screen.getByText('Hold still')).toBeVisible();
  });
});

describe('pausing', () => {
  test('hides the cube, the inset and the meter', async () => {
    await pressButton('Pause');

    expect(screen.queryByRole('img')).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('acceptance check 12: 10 s in the background pause the session and are excluded', async () => {
    await advanceTime(2000);

    await setAppState('background');
    await advanceTime(10_000);
    await setAppState('active');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
    await pressButton('Resume');
    await advanceTime(1000);
    expect(getTimerSeconds()).toBeCloseTo(3, 0);
  });

  test('an inactive app pauses', async () => {
    await setAppState('inactive');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
  });

  test('during the hold prevents the solve', async () => {
    await stopCube();

    await pressButton('Pause');
    await advanceTime(2000);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
  });

  test('Restart starts the timer again', async () => {
    await advanceTime(1000);
    await pressButton('Pause');

    await pressButton('Restart');
    await advanceTime(200);

    expect(getTimerSeconds()).toBe(0.2);
  });

  test('Quit returns to Play select and says that no time was recorded', async () => {
    await pressButton('Pause');

    await pressButton('Quit');

    expect(screen.getByText('You quit, so no time was recorded.')).toBeVisible();
    expect(queryButton('Continue')).toBeNull();
  });

  test('for 29 minutes keeps the session', async () => {
    await suspendApp(29 * MINUTE_MS);

    await pressButton('Resume');

    expect(queryButton('Pause')).toBeVisible();
  });

  test('for 31 minutes ends the session and says why', async () => {
    await suspendApp(31 * MINUTE_MS);

    expect(screen.getByText(/paused for more than 30 minutes/)).toBeVisible();
    expect(queryButton('Resume')).toBeNull();
  });
});

describe('leaving', () => {
  test('by Home and continuing keeps the rates and the time', async () => {
    await swipeCube(1250);
    await advanceTime(1000);
    const meterText = getMeterText();

    await pressButton('Home');
    await advanceTime(2000);
    await pressButton(/^Play, Continue, 3D · Easy/);
    await pressButton('Resume');

    expect(getMeterText()).toBe(meterText);
    expect(getTimerSeconds()).toBeCloseTo(1, 0);
  });

  test('by Android Back offers Continue on Play select', async () => {
    await pressAndroidBack();

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
  });

  test('for 31 minutes replaces Continue with the reason', async () => {
    await pressButton('Home');

    await suspendApp(31 * MINUTE_MS);
    await openTab('Play');

    expect(queryButton('Continue')).toBeNull();
    expect(screen.getByText(/paused for more than 30 minutes/)).toBeVisible();
  });
});

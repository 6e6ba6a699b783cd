import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../testing/app.js';
import { setAppState } from '../../../testing/appState.js';
import { getPathPoints, isCubeMoving } from '../../../testing/canvas.js';

const mockKeepAwake = { isActive: false };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockKeepAwake.isActive = true;
      return () => (mockKeepAwake.isActive = false);
    }, []),
}));

const MS_PER_MINUTE = 60_000;

const getOpacity = (testId) => getAnimatedStyle(screen.getByTestId(testId)).opacity;
const areControlsShown = () => getOpacity('muse-controls') > 0.5;

async function startMuse(...optionNames) {
  await renderApp();
  await openTab('Muse');
  for (const name of optionNames) await selectOption(name);
  await pressButton('Go');
}

/** Lets `minutes` pass in the background, where no frames have to be simulated. */
async function skipMinutes(minutes) {
  await setAppState('background');
  await advanceTime(minutes * MS_PER_MINUTE);
  await setAppState('active');
}

test('the defaults are 4D, Medium and no timer', async () => {
  await renderApp();
  await openTab('Muse');

  const checkedOptions = screen.getAllByRole('radio', { checked: true });

  expect(checkedOptions.map(({ props }) => props.accessibilityLabel)).toEqual([
    '4D',
    'Medium',
    'Off',
  ]);
});

describe('acceptance check 6: 6D and Fast', () => {
  beforeEach(() => startMuse('6D', 'Fast'));

  test('Go shows a rotating 6D cube with no controls', async () => {
    expect(getPathPoints('vertex-path')).toHaveLength(64);
    expect(await isCubeMoving()).toBe(true);
    expect(areControlsShown()).toBe(false);
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('a tap shows the home button for 3 s', async () => {
    await pressButton('Show controls');

    await advanceTime(2900);
    expect(areControlsShown()).toBe(true);
    await advanceTime(100);
    await advanceTime(250);
    expect(areControlsShown()).toBe(false);
  });
});

describe('the display', () => {
  beforeEach(() => startMuse());

  test('hides the status bar', () => {
    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.hidden).toBe(true);
  });

  test('fades in', async () => {
    expect(getOpacity('muse-canvas')).toBeLessThan(0.1);

    await advanceTime(1600);

    expect(getOpacity('muse-canvas')).toBe(1);
  });

  test('restarts the 3 s on a second tap', async () => {
    await pressButton('Show controls');
    await advanceTime(2000);

    await pressButton('Show controls');
    await advanceTime(2000);
    await advanceTime(500);

    expect(areControlsShown()).toBe(true);
  });

  test('ignores a touch on a hidden button', async () => {
    await pressButton('Home');

    expect(screen.getByTestId('muse-canvas')).toBeOnTheScreen();
  });

  test('lets a screen reader activate a hidden button', async () => {
    fireEvent(screen.getByRole('button', { name: 'Back' }), 'accessibilityTap');
    await advanceTime(50);

    expect(screen.getByRole('button', { name: 'Go' })).toBeVisible();
  });

  test('acceptance check 11: opens Home from its home button', async () => {
    await pressButton('Show controls');

    await pressButton('Home');

    expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
  });

  test('keeps the screen awake only until it closes', async () => {
    expect(mockKeepAwake.isActive).toBe(true);

    await pressButton('Show controls');
    await pressButton('Back');

    expect(mockKeepAwake.isActive).toBe(false);
  });

  test('keeps running past an hour without a timer', async () => {
    await skipMinutes(61);

    expect(mockKeepAwake.isActive).toBe(true);
  });
});

describe.each([15, 60])('a sleep timer of %i minutes', (minutes) => {
  beforeEach(() => startMuse(`${minutes} min`));

  test('keeps the screen awake until it ends', async () => {
    await skipMinutes(minutes - 0.1);

    expect(mockKeepAwake.isActive).toBe(true);
  });

  test('fades the cube out', async () => {
    await skipMinutes(minutes);
    await advanceTime(2500);

    expect(getOpacity('muse-canvas')).toBeCloseTo(0.5, 0.5);
  });

  test('then stops drawing and releases keep-awake', async () => {
    await skipMinutes(minutes + 0.1);

    expect(screen.queryByTestId('muse-canvas')).toBeNull();
    expect(mockKeepAwake.isActive).toBe(false);
  });
});

import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../testing/app.js';
import { getDrawnVertices, isCubeMoving } from '../../../testing/canvas.js';
import { getSliderRates, openSandbox } from '../../../testing/sandbox.js';

const ROTATING_4D = { dimension: 4, rates: [0.4, 0, -1] };
const ROTATING_4D_SLIDERS = ['+0.40', '0.00', '−1.00', '0.00', '0.00', '0.00'];

async function dragCube(numberOfPointers) {
  fireGestureHandler(getByGestureTestId('sandbox-drag'), [
    { numberOfPointers, translationX: 0, translationY: 0 },
    { numberOfPointers, translationX: 20, translationY: 10 },
    { numberOfPointers, translationX: 40, translationY: 30 },
    { numberOfPointers, translationX: 60, translationY: 40 },
  ]);
  await advanceTime(50);
}

test('the first launch shows a static 3D cube with the hint', async () => {
  await renderApp();
  await openTab('Sandbox');

  expect(screen.getByRole('radio', { name: '3D' })).toBeChecked();
  expect(screen.getByText('Move a slider to rotate')).toBeVisible();
  expect(await isCubeMoving()).toBe(false);
});

test('acceptance check 3: switching from 3D to 5D gives 10 sliders, all at 0', async () => {
  await openSandbox({ dimension: 3, rates: [1, 1, 1] });

  await selectOption('5D');
  await pressButton('Axes');

  expect(getSliderRates()).toEqual(new Array(10).fill('0.00'));
});

test('each turning plane has a chip under the cube', async () => {
  await openSandbox(ROTATING_4D);

  const chips = screen.getAllByText(/^x.x. /);

  expect(chips.map(({ props }) => props.children)).toEqual(['x₁x₂ +0.40', 'x₁x₄ −1.00']);
});

test('the dimension and its rates survive a restart', async () => {
  const services = await openSandbox(ROTATING_4D);

  await restartApp(services);
  await openTab('Sandbox');
  await pressButton('Axes');

  expect(getSliderRates()).toEqual(ROTATING_4D_SLIDERS);
});

test('returning to a dimension offers to restore its last rates', async () => {
  await openSandbox(ROTATING_4D);
  await selectOption('6D');
  await selectOption('4D');

  await pressButton('Restore last rates');
  await pressButton('Axes');

  expect(getSliderRates()).toEqual(ROTATING_4D_SLIDERS);
});

test('a dimension without earlier rates offers no restore', async () => {
  await openSandbox(ROTATING_4D);

  await selectOption('6D');

  expect(screen.queryByRole('button', { name: 'Restore last rates' })).toBeNull();
});

test('Zero all stops the cube', async () => {
  await openSandbox(ROTATING_4D);

  await pressButton('Zero all');

  expect(await isCubeMoving()).toBe(false);
});

test.each([1, 2])('Reset pose exactly undoes a drag with %i fingers', async (fingerCount) => {
  await openSandbox({ dimension: 4 });
  const identityVertices = getDrawnVertices();
  await dragCube(fingerCount);
  expect(getDrawnVertices()).not.toBe(identityVertices);

  await pressButton('Reset pose');

  expect(getDrawnVertices()).toBe(identityVertices);
});

describe('while paused', () => {
  beforeEach(async () => {
    await openSandbox(ROTATING_4D);
    await pressButton('Pause');
  });

  test('the cube stands still', async () => {
    expect(await isCubeMoving()).toBe(false);
  });

  test('the rates are kept', async () => {
    await pressButton('Axes');

    expect(getSliderRates()).toEqual(ROTATING_4D_SLIDERS);
  });

  test('Step advances the cube', async () => {
    const verticesBefore = getDrawnVertices();

    await pressButton('Step 15 degrees');

    expect(getDrawnVertices()).not.toBe(verticesBefore);
  });

  test('Resume sets the cube turning again', async () => {
    await pressButton('Resume');

    expect(await isCubeMoving()).toBe(true);
  });
});

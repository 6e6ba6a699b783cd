import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../../testing/app.js';
import { mockBackHandler, pressAndroidBack } from '../../../testing/backButton.js';
import { isCubeMoving } from '../../../testing/canvas.js';
import { getSliderRates, moveSlider, openSandbox } from '../../../testing/sandbox.js';

async function openAxes(rates) {
  const services = await openSandbox({ dimension: 3, rates });
  await pressButton('Axes');
  return services;
}

async function toggleSolo(spokenPlane) {
  await pressControl('switch', `Solo ${spokenPlane}`);
}

test('the cube turns above the sheet as soon as a slider moves', async () => {
  await openAxes();

  await moveSlider('x 1, x 3', 60);

  expect(await isCubeMoving()).toBe(true);
});

test('the rate catches up with a thumb that is held still during a drag', async () => {
  await openAxes();
  const [slider] = screen.getAllByTestId('rate-slider', { includeHiddenElements: true });

  fireEvent(slider, 'slidingStart');
  for (const position of [45, 50, 60]) fireEvent(slider, 'valueChange', position);
  await advanceTime(100);

  expect(getSliderRates()[0]).toBe('+1.00');
});

test('a slider value is stored as an exact multiple of 0.05', async () => {
  const { storage } = await openAxes();

  await moveSlider('x 1, x 2', 48.0000012);

  expect(JSON.parse(storage.items.sandbox).data.rates[3]).toEqual([0.4, 0, 0]);
});

test('a moved slider keeps its rate after a restart', async () => {
  const services = await openAxes();
  await moveSlider('x 2, x 3', 0);

  await restartApp(services);
  await openTab('Sandbox');
  await pressButton('Axes');

  expect(getSliderRates()).toEqual(['0.00', '0.00', '−2.00']);
});

test('a zero button clears only its plane', async () => {
  await openAxes([1, 1, 1]);

  await pressButton('Zero x 1, x 3');

  expect(getSliderRates()).toEqual(['+1.00', '0.00', '+1.00']);
});

test('a screen reader adjusts a slider by one step and hears the rate', async () => {
  await openAxes([1]);
  const slider = screen.getByRole('adjustable', { name: 'x 1, x 2' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await advanceTime(50);

  expect(slider).toHaveAccessibilityValue({ text: '+0.95 radians per second' });
});

test('a nudge changes the rate by one step', async () => {
  await openAxes([0.1]);
  await pressButton('Nudge or solo x 1, x 2');

  await pressButton('Increase x 1, x 2');

  expect(getSliderRates()[0]).toBe('+0.15');
});

test('only the solo plane turns', async () => {
  await openAxes([1, 0.5, 1]);
  await pressButton('Nudge or solo x 1, x 3');

  await toggleSolo('x 1, x 3');
  await pressButton('Close');

  expect(screen.getByText(/x.x. /)).toHaveTextContent('Solo · x₁x₃ +0.50');
});

test('ending solo brings the other planes back', async () => {
  await openAxes([1, 0.5, 1]);
  await pressButton('Nudge or solo x 1, x 3');
  await toggleSolo('x 1, x 3');

  await toggleSolo('x 1, x 3');
  await pressButton('Close');

  expect(screen.getAllByText(/^x.x. /)).toHaveLength(3);
});

test('zeroing the solo plane ends solo', async () => {
  await openAxes([1, 0.5]);
  await pressButton('Nudge or solo x 1, x 3');
  await toggleSolo('x 1, x 3');

  await pressButton('Zero x 1, x 3');

  expect(await isCubeMoving()).toBe(true);
});

test('after a drag down to 0, Restore brings back the rate from before the drag', async () => {
  await openAxes([1.5]);
  await moveSlider('x 1, x 2', 60, 41, 40);
  await pressButton('Close');

  await pressButton('Restore last rates');

  expect(screen.getByText('x₁x₂ +1.50')).toBeVisible();
});

test('solo starts a plane that is at rest', async () => {
  await openAxes();
  await pressButton('Nudge or solo x 1, x 2');

  await toggleSolo('x 1, x 2');

  expect(await isCubeMoving()).toBe(true);
});

if (Platform.OS === 'android') {
  test('Android Back closes the sheet and stays in Sandbox', async () => {
    mockBackHandler();
    await openAxes();

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Reset pose' })).toBeVisible();
  });
}

import { fireEvent, screen, within } from '@testing-library/react-native';

import { createZeroRates } from '../hypercube/rotation.js';
import { advanceTime, openTab, renderApp } from './app.js';

/** Starts the app in Sandbox and returns its services. Planes beyond `rates` are at rest. */
export async function openSandbox({ dimension = 3, rates = [], records } = {}) {
  const allRates = createZeroRates(dimension).map((_, index) => rates[index] ?? 0);
  const services = await renderApp({
    records: { sandbox: { dimension, rates: { [dimension]: allRates } }, ...records },
  });
  await openTab('Sandbox');
  return services;
}

/** Drags a slider of the open Axes sheet through `positions`, from 0 (−2 rad/s) to 80 (+2 rad/s). */
export async function moveSlider(name, ...positions) {
  const slider = within(screen.getByRole('adjustable', { name })).getByTestId('rate-slider', {
    includeHiddenElements: true,
  });
  fireEvent(slider, 'slidingStart');
  for (const position of positions) fireEvent(slider, 'valueChange', position);
  fireEvent(slider, 'slidingComplete', positions.at(-1));
  await advanceTime(50);
}

/** Returns the rate that each slider in the open Axes sheet speaks, such as "+0.40". */
export function getSliderRates() {
  return screen
    .getAllByRole('adjustable')
    .map(({ props }) => props['aria-valuetext'].split(' ')[0]);
}

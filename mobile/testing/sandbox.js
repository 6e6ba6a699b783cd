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

/** Moves a slider in the open Axes sheet. `position` runs from 0 (−2 rad/s) to 80 (+2 rad/s). */
export async function moveSlider(name, position) {
  const slider = within(screen.getByRole('slider', { name })).getByTestId('rate-slider', {
    includeHiddenElements: true,
  });
  fireEvent(slider, 'valueChange', position);
  await advanceTime(50);
}

/** Returns the rate that each slider in the open Axes sheet speaks, such as "+0.40". */
export function getSliderRates() {
  return screen.getAllByRole('slider').map(({ props }) => props['aria-valuetext'].split(' ')[0]);
}

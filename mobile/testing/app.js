import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App.js';
import { createTestServices } from './services.js';

const RENDER_DELAY_MS = 50;
const TAB_PRELOADING_MS = 1500;

/** Advances the fake clock, which also runs animation frames and pending promises. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app at Home and returns its services. Takes the options of `createTestServices`. */
export async function renderApp(options) {
  const services = createTestServices(options);
  render(<App services={services} />);
  await advanceTime(RENDER_DELAY_MS);
  return services;
}

/** Lets the tabs finish mounting after launch, for tests that count renders or frames. */
export async function waitForTabPreloading() {
  await advanceTime(TAB_PRELOADING_MS);
  await advanceTime(RENDER_DELAY_MS);
}

/** Ends the app and starts it again with the same `services`. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(RENDER_DELAY_MS);
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const openTab = (name) => pressControl('tab', name);

import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, waitForTabPreloading } from '../../testing/app.js';

jest.mock('../settings/DisplaySection.js', () => ({
  DisplaySection: () => {
    throw new Error('Simulated render error');
  },
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error in a preloaded tab leaves Home usable', async () => {
  await renderApp();

  await waitForTabPreloading();

  expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});

test('a render error leads to a screen with a way back to Home', async () => {
  await renderApp();
  await openTab('Settings');
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

  await pressButton('Home');

  expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});

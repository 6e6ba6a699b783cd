import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../../testing/app.js';

jest.mock('../settings/DisplaySection.js', () => ({
  DisplaySection: () => {
    throw new Error('Simulated render error');
  },
}));

test('a render error leads to a screen with a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await openTab('Settings');
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

  await pressButton('Home');

  expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});

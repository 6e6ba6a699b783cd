import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../../testing/app.js';
import { mockBackHandler, pressAndroidBack } from '../../testing/backButton.js';

const TAB_NAMES = ['Sandbox', 'Muse', 'Play', 'Leaderboard', 'Settings'];

test.each(TAB_NAMES)('acceptance check 11: the home button on %s opens Home', async (tabName) => {
  await renderApp();
  await openTab(tabName);
  expect(screen.queryByRole('heading', { name: 'Orthant' })).toBeNull();

  await pressButton('Home');

  expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});

test.each(['Sandbox', 'Muse', 'Play'])('the %s card opens its tab', async (modeName) => {
  await renderApp();

  await pressButton(modeName);

  expect(screen.getByRole('tab', { name: modeName })).toBeSelected();
});

test('Android Back leads from a tab to Home', async () => {
  mockBackHandler();
  await renderApp();
  await openTab('Muse');
  await openTab('Settings');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});

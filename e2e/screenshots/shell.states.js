import { openApp, openTab, selectOption } from '../support/app.js';
import { captureState } from './captureState.js';

captureState('home-first-launch', (page) => openApp(page));

captureState('settings-vertices-only', async (page) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await selectOption(page, 'Vertices only');
  await selectOption(page, 'Pink');
});

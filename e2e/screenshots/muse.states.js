import { openApp, openTab, pressButton, selectOption } from '../support/app.js';
import { captureState } from './captureState.js';

const FADE_IN_MS = 1500;

async function openMuseSetup(page) {
  await openApp(page);
  await openTab(page, 'Muse');
  await selectOption(page, '6D');
}

async function openMuseDisplay(page) {
  await openMuseSetup(page);
  await pressButton(page, 'Go');
  await page.waitForTimeout(FADE_IN_MS);
}

captureState('muse-setup', openMuseSetup);
captureState('muse-display', openMuseDisplay);

captureState('muse-display-buttons', async (page) => {
  await openMuseDisplay(page);
  await pressButton(page, 'Show controls');
});

captureState('muse-timer-ended', async (page) => {
  await page.clock.install();
  await openMuseSetup(page);
  await selectOption(page, '15 min');
  await pressButton(page, 'Go');
  await page.clock.fastForward('16:00');
  await pressButton(page, 'Show controls');
});

import { openApp, openTab, selectOption } from '../support/app.js';
import { captureState } from './captureState.js';

captureState('home-first-launch', (page) => openApp(page));

captureState('settings-vertices-only', async (page) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await selectOption(page, 'Vertices only');
  await selectOption(page, 'Pink');
});

captureState('render-error', async (page) => {
  await openApp(page, { records: { sandbox: { rates: { 3: [1, 0, 0] } } } });
  await page.getByRole('tab', { name: 'Sandbox' }).evaluate((tab) => {
    // Sandbox formats its rates with toFixed while it renders.
    delete Number.prototype.toFixed;
    tab.click();
  });
  await page.getByText('Something went wrong').waitFor();
});

captureState('save-failed', async (page) => {
  await openApp(page);
  await page.evaluate(() => delete Storage.prototype.setItem);
  await openTab(page, 'Settings');
  await selectOption(page, 'Mint');
  await page.getByRole('alert').waitFor();
});

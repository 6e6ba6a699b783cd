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
  const failingRate = 1.35;
  // Sandbox formats its rates with toFixed while it renders.
  await page.addInitScript((rate) => {
    const { toFixed } = Number.prototype;
    Reflect.set(Number.prototype, 'toFixed', function formatOrThrow(fractionDigits) {
      if (Number(this) === rate) throw new Error('Simulated render error');
      return toFixed.call(this, fractionDigits);
    });
  }, failingRate);
  await openApp(page, { records: { sandbox: { rates: { 3: [failingRate, 0, 0] } } } });
  await openTab(page, 'Sandbox');
  await page.getByText('Something went wrong').waitFor();
});

captureState('save-failed', async (page) => {
  await openApp(page);
  await page.evaluate(() => delete Storage.prototype.setItem);
  await openTab(page, 'Settings');
  await selectOption(page, 'Mint');
  await page.getByRole('alert').waitFor();
});

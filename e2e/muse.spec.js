import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, pressButton } from './support/app.js';
import { getCenter } from './support/touch.js';

test('a tap on the hidden home button reveals it, and a second tap opens Home', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Muse');
  await pressButton(page, 'Go');
  const controls = page.getByTestId('muse-controls');
  await expect(controls).toHaveCSS('opacity', '0.02');
  const { x, y } = await getCenter(getButton(page, 'Home'));

  await page.touchscreen.tap(x, y);
  await expect(controls).toHaveCSS('opacity', '1');
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('heading', { name: 'Orthant' })).toBeVisible();
});

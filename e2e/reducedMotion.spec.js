import { expect, test } from '@playwright/test';

import { openApp } from './support/app.js';

for (const [reducedMotion, isExpectedToTurn] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the logo ${isExpectedToTurn ? 'turns' : 'stands still'} with ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page);
    const getLogo = () => page.getByRole('img', { name: '4D Tesseract' }).innerHTML();
    await page.waitForTimeout(500);
    const logoBefore = await getLogo();

    await page.waitForTimeout(500);

    expect((await getLogo()) !== logoBefore).toBe(isExpectedToTurn);
  });
}

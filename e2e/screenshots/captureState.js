import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { emulateFontScale, emulateSafeArea } from './emulatePhone.js';

const TRANSITION_MS = 300;
const SERIOUS_IMPACTS = ['serious', 'critical'];

/**
 * Declares the screen state `name`, which `reachState(page)` produces. The test saves a picture to
 * build/screenshots/ and fails on a page error or on a serious accessibility violation.
 */
export function captureState(name, reachState) {
  test(name, async ({ page }, testInfo) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));

    const { deviceName, insets, fontScale } = testInfo.project.metadata;
    await emulateSafeArea(page, insets);
    await reachState(page);
    await page.waitForTimeout(TRANSITION_MS);
    await emulateFontScale(page, fontScale);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `build/screenshots/${deviceName}/${name}.png` });

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
      .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
    expect(seriousViolations).toEqual([]);
    expect(pageErrors).toEqual([]);
  });
}

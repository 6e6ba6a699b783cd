import { expect, test } from '@playwright/test';

/** Opens the app at Home. `records` maps a storage key to the data that it holds at first launch. */
export async function openApp(page, { records = {}, path = '/' } = {}) {
  await page.addInitScript((initialRecords) => {
    for (const [key, data] of Object.entries(initialRecords)) {
      if (!localStorage.getItem(key))
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }
  }, records);
  await page.goto(path);
  await expect(page.getByRole('heading', { name: 'Orthant' })).toBeVisible();
}

/**
 * Tests click, because Chromium drops a tap that closely follows a fast swipe. Benchmarks tap,
 * because a mouse pointer left over the page costs a hit test on every frame.
 */
export function pressControl(locator) {
  return test.info().project.name === 'benchmarks' ? locator.tap() : locator.click();
}

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const pressButton = (page, name) => pressControl(getButton(page, name));
export const selectOption = (page, name) =>
  pressControl(page.getByRole('radio', { name, exact: true }));
export const openTab = (page, name) => pressControl(page.getByRole('tab', { name }));

/** @param {'hidden' | 'visible'} visibilityState 'hidden' is the preview's background state. */
export function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

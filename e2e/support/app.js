import { expect } from '@playwright/test';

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

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const pressButton = (page, name) => getButton(page, name).tap();
export const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).tap();
export const openTab = (page, name) => page.getByRole('tab', { name }).tap();

/** @param {'hidden' | 'visible'} visibilityState 'hidden' is the preview's background state. */
export function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

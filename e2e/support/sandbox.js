import { getPlaneCount } from '../../mobile/hypercube/geometry.js';
import { openApp, openTab, pressButton, pressControl } from './app.js';

/** Opens Sandbox at `dimension`. Planes beyond the end of `rates` are at rest. */
export async function openSandbox(page, { dimension, rates = [], records }) {
  const allRates = Array.from(
    { length: getPlaneCount(dimension) },
    (_, index) => rates[index] ?? 0,
  );
  await openApp(page, {
    records: { sandbox: { dimension, rates: { [dimension]: allRates } }, ...records },
  });
  await openTab(page, 'Sandbox');
}

/** @param {'View' | 'About'} [pageName] The sheet opens at Presets. */
export async function openExploreSheet(page, pageName) {
  await pressButton(page, 'Presets and view options');
  if (pageName) await openTab(page, pageName);
}

export async function enableAllOverlays(page) {
  await openExploreSheet(page, 'View');
  for (const checkbox of await page.getByRole('checkbox').all()) await pressControl(checkbox);
}

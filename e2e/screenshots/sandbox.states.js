import { DIMENSIONS } from '../../mobile/hypercube/geometry.js';
import { pressButton, selectOption } from '../support/app.js';
import { enableAllOverlays, openExploreSheet, openSandbox } from '../support/sandbox.js';
import { captureState } from './captureState.js';

const RATES = [0, 0.4, 0, 0, 0, 0.6, -0.65];
const VERTICES_ONLY = { displaySettings: { style: 'vertices', colorIndex: 5 } };

/** Opens Sandbox and lets the cube turn away from the identity pose. */
async function openRotatingSandbox(page, dimension, records) {
  await openSandbox(page, { dimension, rates: RATES, records });
  await page.waitForTimeout(700);
}

captureState('sandbox-static', (page) => openSandbox(page, { dimension: 3 }));

captureState('sandbox-restore', async (page) => {
  await openRotatingSandbox(page, 4);
  await pressButton(page, 'Zero all');
});

for (const dimension of DIMENSIONS) {
  captureState(`sandbox-rotating-${dimension}d`, (page) => openRotatingSandbox(page, dimension));
}

captureState('sandbox-vertices-only', (page) => openRotatingSandbox(page, 5, VERTICES_ONLY));

captureState('sandbox-paused', async (page) => {
  await openRotatingSandbox(page, 4);
  await pressButton(page, 'Pause');
});

for (const dimension of [3, 6]) {
  captureState(`sandbox-axes-${dimension}d`, async (page) => {
    await openRotatingSandbox(page, dimension);
    await pressButton(page, 'Axes');
  });
}

captureState('sandbox-axes-solo', async (page) => {
  await openRotatingSandbox(page, 4);
  await pressButton(page, 'Axes');
  await pressButton(page, 'Nudge or solo x 1, x 3');
  await page.getByRole('switch').click();
});

captureState('sandbox-presets', async (page) => {
  await openSandbox(page, { dimension: 4 });
  await openExploreSheet(page);
  await selectOption(page, 'Inside out');
});

captureState('sandbox-petrie', async (page) => {
  await openSandbox(page, { dimension: 6 });
  await openExploreSheet(page);
  await selectOption(page, 'Petrie polygon');
  await pressButton(page, 'Close');
});

captureState('sandbox-view-options', async (page) => {
  await openRotatingSandbox(page, 5);
  await enableAllOverlays(page);
});

captureState('sandbox-view-options-unavailable', async (page) => {
  await openRotatingSandbox(page, 3, VERTICES_ONLY);
  await openExploreSheet(page, 'View');
});

captureState('sandbox-overlays', async (page) => {
  await openRotatingSandbox(page, 4);
  await enableAllOverlays(page);
  await pressButton(page, 'Close');
  await page.waitForTimeout(2000);
});

captureState('sandbox-about', async (page) => {
  await openRotatingSandbox(page, 6);
  await openExploreSheet(page, 'About');
});

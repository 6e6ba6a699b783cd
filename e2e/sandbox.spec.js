import { expect, test } from '@playwright/test';

import { getButton, pressButton } from './support/app.js';
import { openSandbox } from './support/sandbox.js';
import { dragFingers, getCenter } from './support/touch.js';

const getCube = (page) => page.getByRole('img', { name: '4D Tesseract' });

function getDrawnVertices(page) {
  return getCube(page)
    .getByTestId('vertex-path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join(''));
}

async function dragCube(page, fingerCount) {
  const { x, y } = await getCenter(getCube(page));
  const fingers = Array.from({ length: fingerCount }, (_, index) => ({
    x: x - 60,
    y: y + 50 * index,
  }));
  const verticesBefore = await getDrawnVertices(page);
  await dragFingers(page, fingers, { x: 90, y: 0 });
  await expect.poll(() => getDrawnVertices(page)).not.toBe(verticesBefore);
}

async function openAxes(page) {
  await openSandbox(page, { dimension: 4 });
  await pressButton(page, 'Axes');
  // A trial click waits until the sheet has stopped sliding.
  await getButton(page, 'Close').click({ trial: true });
}

test('dragging a slider to its end sets +2.00', async ({ page }) => {
  await openAxes(page);
  const slider = page.getByRole('slider', { name: 'x 1, x 3' });

  await dragFingers(page, [await getCenter(slider)], { x: 120, y: 0 });

  await expect(slider).toHaveAttribute('aria-valuetext', '+2.00 radians per second');
});

test('dragging the header of the Axes sheet down closes it', async ({ page }) => {
  await openAxes(page);

  await dragFingers(page, [await getCenter(page.getByText('6 planes'))], { x: 0, y: 200 });

  await expect(getButton(page, 'Reset pose')).toBeVisible();
});

for (const fingerCount of [1, 2]) {
  test(`Reset pose undoes a touch drag with ${fingerCount} fingers`, async ({ page }) => {
    await openSandbox(page, { dimension: 4 });
    const identityVertices = await getDrawnVertices(page);
    await dragCube(page, fingerCount);

    await pressButton(page, 'Reset pose');

    await expect.poll(() => getDrawnVertices(page)).toBe(identityVertices);
  });
}

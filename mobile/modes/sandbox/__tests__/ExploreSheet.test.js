import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../../../testing/app.js';
import { getPathPoints, getPaths, isCubeMoving } from '../../../testing/canvas.js';
import { openSandbox } from '../../../testing/sandbox.js';

async function openExploreSheet(pageName, sandboxOptions) {
  const services = await openSandbox(sandboxOptions);
  await pressButton('Presets and view options');
  await openTab(pageName);
  return services;
}

async function enableAllOverlays() {
  for (const { props } of screen.getAllByRole('checkbox')) {
    await pressControl('checkbox', props.accessibilityLabel);
  }
}

describe('presets', () => {
  test('a rotation preset sets the cube turning', async () => {
    await openExploreSheet('Presets', { dimension: 4 });

    await selectOption('Inside out');

    expect(await isCubeMoving()).toBe(true);
  });

  test('the Petrie polygon zeroes the rates', async () => {
    await openExploreSheet('Presets', { dimension: 4, rates: [1] });

    await selectOption('Petrie polygon');

    expect(await isCubeMoving()).toBe(false);
  });

  test('the Petrie polygon selects the orthographic projection', async () => {
    await openExploreSheet('Presets', { dimension: 4 });

    await selectOption('Petrie polygon');
    await openTab('View options');

    expect(screen.getByRole('radio', { name: 'Orthographic' })).toBeChecked();
  });
});

describe('view options', () => {
  test('the orthographic identity pose is a square', async () => {
    await openExploreSheet('View options', { dimension: 4 });

    await selectOption('Orthographic');

    expect(new Set(getPathPoints('vertex-path').map(String)).size).toBe(4);
  });

  test('coloring by coordinate draws every edge once and shows a legend', async () => {
    await openExploreSheet('View options', { dimension: 5 });

    await pressControl('checkbox', 'Color edges by coordinate');

    expect(getPathPoints('edge-path')).toHaveLength(2 * 80);
    expect(screen.getByLabelText('Legend of edge colors')).toHaveTextContent('x₁x₂x₃x₄x₅');
  });

  test('the highlighted cell is the inner cube at the identity pose', async () => {
    await openExploreSheet('View options', { dimension: 4 });

    await pressControl('checkbox', 'Highlight one cell');

    const getSortedX = (testId) =>
      getPathPoints(testId)
        .map(([x]) => Math.abs(x - 2000))
        .sort((a, b) => a - b);
    expect(getSortedX('cell-vertex-path')).toEqual(getSortedX('vertex-path').slice(0, 8));
  });

  test('"Vertices only" draws no edges with every option on', async () => {
    await openExploreSheet('View options', { dimension: 4 });
    await enableAllOverlays();

    await openTab('Settings');
    await selectOption('Vertices only');
    await openTab('Sandbox');

    expect([...getPaths('edge-path'), ...getPaths('cell-square-path')]).toEqual([]);
  });

  test('no option is stored', async () => {
    const { storage } = await openExploreSheet('View options', { dimension: 4 });
    const itemsBefore = { ...storage.items };

    await selectOption('Orthographic');
    await enableAllOverlays();

    expect(storage.items).toEqual(itemsBefore);
  });
});

describe('the tracked vertex, with x₁x₄ at 1 rad/s', () => {
  beforeEach(async () => {
    await openExploreSheet('View options', { dimension: 4, rates: [0, 0, 1] });
    await pressControl('checkbox', 'Track a vertex');
  });

  test('returns after 2π s and not after π s', async () => {
    const [startX, startY] = getPathPoints('marker-path')[0];
    const getDistanceAfter = async (durationMs) => {
      await advanceTime(durationMs);
      const [x, y] = getPathPoints('marker-path')[0];
      return Math.hypot(x - startX, y - startY);
    };

    expect(await getDistanceAfter(Math.PI * 1000)).toBeGreaterThan(500);
    expect(await getDistanceAfter(Math.PI * 1000)).toBeLessThan(40);
  });

  test('leaves a trail, which Reset pose clears', async () => {
    await advanceTime(1000);
    await pressButton('Pause');
    await pressButton('Close');
    expect(getPathPoints('trail-path').length).toBeGreaterThan(10);

    await pressButton('Reset pose');
    await advanceTime(50);

    expect(getPathPoints('trail-path')).toEqual([]);
  });
});

test('About this cube gives the name and the counts', async () => {
  await openExploreSheet('About this cube', { dimension: 6 });

  expect(screen.getByRole('heading', { name: 'Hexeract, the 6D cube' })).toBeVisible();
  for (const label of ['64 vertices', '192 edges', '240 squares', '160 cells']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

import * as fc from 'fast-check';

import { createHypercube, DIMENSIONS } from '../../../hypercube/geometry.js';
import { getMaxRate, rotateHypercube } from '../../../hypercube/rotation.js';
import { readRelativeRate } from '../../../testing/puzzleSolver.js';
import { describeInset } from '../board/insetDescription.js';
import { createInsetWeights } from '../board/insetMotion.js';
import { buildInsetPaths } from '../board/insetPaths.js';
import { formatMeterRate, getMeterPercent } from '../board/meter.js';
import { createPuzzle } from '../puzzle.js';

const { initialPose: POSE } = createPuzzle({ dimension: 3, difficulty: 'easy', seed: 1 });

function drawInset(rates, axis, hypercube = createHypercube(3, POSE)) {
  return buildInsetPaths(hypercube, createInsetWeights(hypercube.dimension, rates, axis));
}

const getTrails = (paths) =>
  paths.clockwiseTrails + paths.counterclockwiseTrails + paths.stillTrails;
const getNumbers = (path) => path.match(/-?\d+/g).map(Number);

const puzzles = fc
  .record({ dimension: fc.constantFrom(...DIMENSIONS), seed: fc.nat(), axisSeed: fc.nat() })
  .map(({ dimension, seed, axisSeed }) => {
    const { rates, initialPose } = createPuzzle({ dimension, difficulty: 'hard', seed });
    const axis = axisSeed % rates.length;
    return { rates, axis, paths: drawInset(rates, axis, createHypercube(dimension, initialPose)) };
  });

describe('the inset', () => {
  test('draws a positive rate entirely as clockwise', () => {
    expect(drawInset([0, 0.4, 0], 1)).toMatchObject({ counterclockwiseDots: '', stillDots: '' });
  });

  test('draws a negative rate entirely as counterclockwise', () => {
    expect(drawInset([0, -0.4, 0], 1)).toMatchObject({ clockwiseDots: '', stillDots: '' });
  });

  test('mutes every vertex of a cube at rest', () => {
    expect(drawInset([0, 0, 0], 0)).toMatchObject({
      clockwiseDots: '',
      clockwiseArc: '',
      counterclockwiseDots: '',
      counterclockwiseArc: '',
    });
  });

  test('draws a residual of 0.01 rad/s like a fast turn', () => {
    expect(drawInset([0.01, 0, 0], 0)).toEqual(drawInset([2, 0, 0], 0));
  });

  test('ends a trail near where its vertex was', () => {
    const rates = [1, -0.5, 0];
    const earlierHypercube = createHypercube(3, POSE);
    for (let frame = 0; frame < 70; frame++) rotateHypercube(earlierHypercube, [-1, 0.5, 0], 0.01);
    const earlierPoints = drawInset([0, 0, 0], 0, earlierHypercube).stillDots.match(/\d+ \d+/g);

    for (const trail of getTrails(drawInset(rates, 0)).split('M').slice(1)) {
      const [tailX, tailY] = getNumbers(trail).slice(-2);
      const distances = earlierPoints
        .map(getNumbers)
        .map(([x, y]) => Math.hypot(x - tailX, y - tailY));
      expect(Math.min(...distances)).toBeLessThan(150);
    }
  });

  test('shows the circling of the selected plane, whatever the other planes do', () => {
    fc.assert(
      fc.property(puzzles, ({ rates, axis, paths }) => {
        expect(readRelativeRate(getTrails(paths))).toBeCloseTo(rates[axis] / getMaxRate(rates), 1);
      }),
    );
  });

  test('has a clearly longer ring arc only for a plane that turns', () => {
    const countSegments = (arc) => arc.split('L').length;
    fc.assert(
      fc.property(puzzles, ({ rates, axis, paths }) => {
        const lead = countSegments(paths.clockwiseArc) - countSegments(paths.counterclockwiseArc);
        expect(Math.abs(lead) > 12 ? Math.sign(lead) : 0).toBe(Math.sign(rates[axis]));
      }),
      { numRuns: 500 },
    );
  });
});

test.each([
  [[0.5, 0.1, 0], 'Long trails, clockwise. Step down.'],
  [[-0.2, 0.5, 0], 'Short trails, counterclockwise. Step up.'],
  [[0, 0.5, 0], 'Not circling. Try the next axis.'],
])('the first plane of %j is described as "%s"', (rates, expectedDescription) => {
  expect(describeInset(rates, 0)).toBe(expectedDescription);
});

describe('the meter', () => {
  test('runs from empty at rest to full at the rate limit', () => {
    expect([0, 2].map(getMeterPercent)).toEqual([0, 100]);
  });

  test('gives each factor of 10 the same length', () => {
    const [low, middle, high] = [0.01, 0.1, 1].map(getMeterPercent);

    expect(middle - low).toBeCloseTo(high - middle);
  });

  test.each([
    [0, '0.000'],
    [0.01 + 1e-12, '0.010'],
    [0.0101, '0.011'],
  ])('shows %f as %s', (rate, expectedText) => {
    expect(formatMeterRate(rate)).toBe(expectedText);
  });
});

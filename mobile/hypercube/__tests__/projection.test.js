import * as fc from 'fast-check';

import { hypercubeArbitrary } from '../../testing/arbitraries.js';
import {
  getMaxDifference,
  getOrthonormalityError,
  splitRows,
  getVertexPosition,
} from '../../testing/vectors.js';
import { createHypercube, DIMENSIONS } from '../geometry.js';
import { createPetriePose } from '../poses.js';
import { PROJECTION_SCALE, projectVertices } from '../projection.js';

const RADIUS_BOUNDS = { 3: 1.8464, 4: 3.18, 5: 2.1762, 6: 1.8464 };

/** The definition: one perspective division per dimension, at distance 3 and finally 5. */
function projectByDefinition(hypercube, vertexIndex) {
  const { dimension } = hypercube;
  let point = getVertexPosition(hypercube, vertexIndex).map((x) => x * PROJECTION_SCALE[dimension]);
  while (point.length > 2) {
    const distance = point.length === 3 ? 5 : 3;
    const factor = distance / (distance - point.at(-1));
    point = point.slice(0, -1).map((x) => x * factor);
  }
  return point.map((x) => x / RADIUS_BOUNDS[dimension]);
}

test('the projection equals one perspective division per dimension', () => {
  fc.assert(
    fc.property(hypercubeArbitrary, (hypercube) => {
      splitRows(projectVertices(hypercube), 3).forEach(([x, y], vertexIndex) => {
        const expected = projectByDefinition(hypercube, vertexIndex);
        expect(getMaxDifference([x, y], expected)).toBeLessThan(1e-4);
      });
    }),
  );
});

test.each(['perspective', 'orthographic'])(
  'in any pose, every %s point is inside the unit circle with a depth in 0…1',
  (projection) => {
    fc.assert(
      fc.property(hypercubeArbitrary, (hypercube) =>
        splitRows(projectVertices(hypercube, projection), 3).every(
          ([x, y, depth]) => Math.hypot(x, y) <= 1 && depth >= 0 && depth <= 1,
        ),
      ),
      { numRuns: 1000 },
    );
  },
);

test('the 6D identity pose, where an unscaled divisor is 0, projects to finite points', () => {
  expect(projectVertices(createHypercube(6)).every(Number.isFinite)).toBe(true);
});

describe.each(DIMENSIONS)('the Petrie pose of the %i-cube', (dimension) => {
  const hypercube = createHypercube(dimension, createPetriePose(dimension));

  test('is orthonormal', () => {
    expect(getOrthonormalityError(hypercube)).toBeLessThan(1e-12);
  });

  test('has a regular 2n-gon as its orthographic outline', () => {
    const points = splitRows(projectVertices(hypercube, 'orthographic'), 3);
    const maxRadius = Math.max(...points.map(([x, y]) => Math.hypot(x, y)));
    const inradius = maxRadius * Math.cos(Math.PI / (2 * dimension));
    const corners = points
      .map(([x, y]) => ({ angle: Math.atan2(y, x), radius: Math.hypot(x, y) }))
      .filter(({ radius }) => radius > inradius)
      .sort((a, b) => a.angle - b.angle);

    expect(corners).toHaveLength(2 * dimension);
    corners.forEach(({ angle, radius }, index) => {
      expect(radius).toBeCloseTo(maxRadius, 9);
      expect(angle - corners[0].angle).toBeCloseTo((index * Math.PI) / dimension, 9);
    });
  });
});

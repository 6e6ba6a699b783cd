import { getVertexPosition } from '../../testing/vectors.js';
import { createHypercube, DIMENSIONS, getFaceCount, getPlanes } from '../geometry.js';

test.each([
  [3, 8, 12, 3],
  [4, 16, 32, 6],
  [5, 32, 80, 10],
  [6, 64, 192, 15],
])('the %i-cube has %i vertices, %i edges and %i planes', (dimension, ...expectedCounts) => {
  const { vertexCount, edges, planes } = createHypercube(dimension);

  expect([vertexCount, edges.length, planes.length]).toEqual(expectedCounts);
});

test.each([
  [3, 6, 1],
  [4, 24, 8],
  [5, 80, 40],
  [6, 240, 160],
])('the %i-cube has %i squares and %i cubic cells', (dimension, squareCount, cellCount) => {
  expect([getFaceCount(dimension, 2), getFaceCount(dimension, 3)]).toEqual([
    squareCount,
    cellCount,
  ]);
});

test.each(DIMENSIONS)('each edge of the %i-cube changes only its own coordinate', (dimension) => {
  const hypercube = createHypercube(dimension);

  for (const { start, end, coordinateIndex } of hypercube.edges) {
    const expectedEnd = getVertexPosition(hypercube, start).with(coordinateIndex, 1);
    expect(getVertexPosition(hypercube, end)).toEqual(expectedEnd);
  }
});

test('planes are ordered by their first coordinate, then their second', () => {
  expect(getPlanes(4).map((plane) => plane.join(''))).toEqual(['01', '02', '03', '12', '13', '23']);
});

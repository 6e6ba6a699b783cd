import * as fc from 'fast-check';

import { hypercubeArbitrary } from '../../testing/arbitraries.js';
import { createHypercube } from '../geometry.js';
import { buildPaths, DEPTH_LEVEL_COUNT, formatPoint, VIEW_BOX_SIZE } from '../paths.js';
import { projectVertices } from '../projection.js';

const countSubpaths = (paths) => paths.join('').split('M').length - 1;

function getPaths(hypercube, displayStyle = 'edgesVertices') {
  return buildPaths(hypercube, projectVertices(hypercube), displayStyle);
}

test('every edge and every vertex is drawn once', () => {
  fc.assert(
    fc.property(hypercubeArbitrary, (hypercube) => {
      const { edgePaths, vertexPaths } = getPaths(hypercube);

      expect(countSubpaths(edgePaths)).toBe(hypercube.edges.length);
      expect(countSubpaths(vertexPaths)).toBe(hypercube.vertexCount);
    }),
  );
});

test('in any pose, every path coordinate is an integer inside the canvas', () => {
  fc.assert(
    fc.property(hypercubeArbitrary, (hypercube) => {
      const { edgePaths, vertexPaths } = getPaths(hypercube);
      const text = [...edgePaths, ...vertexPaths].join('');

      expect(text).toMatch(/^(M\d+ \d+(L\d+ \d+|h1))+$/);
      expect(Math.max(...text.match(/\d+/g))).toBeLessThan(VIEW_BOX_SIZE);
    }),
  );
});

test('the "vertices" style has no edges', () => {
  expect(countSubpaths(getPaths(createHypercube(4), 'vertices').edgePaths)).toBe(0);
});

test('a depth of exactly 1 belongs to the nearest level', () => {
  const { vertexPaths } = buildPaths({ vertexCount: 1, edges: [] }, [0, 0, 1], 'vertices');

  expect(vertexPaths).toHaveLength(DEPTH_LEVEL_COUNT);
  expect(vertexPaths.at(-1)).toBe('M2000 2000h1');
});

test('x points right and y points up', () => {
  expect(formatPoint(1, 1)).toBe('3900 100');
});

import { createHypercube } from '../../../hypercube/geometry.js';
import { rotateHypercube } from '../../../hypercube/rotation.js';
import { getDotProduct, getVertexPosition } from '../../../testing/vectors.js';
import { getPresets } from '../presets.js';

/** Returns the angle that each vertex moves through in one second of a preset. */
function getVertexAngles(dimension, presetName) {
  const { rates, pose } = getPresets(dimension).find(({ name }) => name === presetName);
  const [before, after] = [createHypercube(dimension, pose), createHypercube(dimension, pose)];
  for (let frame = 0; frame < 60; frame++) rotateHypercube(after, rates, 1 / 60);
  return Array.from({ length: after.vertexCount }, (_, index) => {
    const dotProduct = getDotProduct(
      getVertexPosition(before, index),
      getVertexPosition(after, index),
    );
    return Math.acos(dotProduct / dimension);
  });
}

test.each([
  [3, ['Simple', 'Petrie']],
  [4, ['Simple', 'Inside', 'Double', 'Isoclinic', 'Petrie']],
  [5, ['Simple', 'Double', 'Petrie']],
  [6, ['Simple', 'Double', 'Isoclinic', 'Triple', 'Petrie']],
])('%iD offers the presets that exist there', (dimension, expectedNames) => {
  expect(getPresets(dimension).map(({ name }) => name.split(' ')[0])).toEqual(expectedNames);
});

test.each([
  [4, 16],
  [6, 64],
])(
  'the %iD isoclinic rotation moves all %i vertices through its rate',
  (dimension, vertexCount) => {
    const expectedAngles = new Array(vertexCount).fill(expect.closeTo(0.4, 9));

    expect(getVertexAngles(dimension, 'Isoclinic rotation')).toEqual(expectedAngles);
  },
);

test('half a turn of Inside out takes the inner cube, at x₄ = −1, to x₄ = +1', () => {
  const { rates, pose } = getPresets(4).find(({ name }) => name === 'Inside out');
  const hypercube = createHypercube(4, pose);
  const halfTurnSeconds = Math.PI / Math.max(...rates);

  for (let frame = 0; frame < 100; frame++)
    rotateHypercube(hypercube, rates, halfTurnSeconds / 100);

  for (let index = 0; index < 8; index++)
    expect(getVertexPosition(hypercube, index)[3]).toBeCloseTo(1, 9);
});

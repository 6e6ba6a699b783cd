import { createHypercube } from '../../../hypercube/geometry.js';
import { createPose } from '../../../hypercube/rotation.js';
import { getMaxDifference } from '../../../testing/vectors.js';
import { dragHypercube, stepHypercube } from '../manualRotation.js';

const DEGREE = Math.PI / 180;

function getPoseAfterDrag(dimension, drag) {
  const hypercube = createHypercube(dimension);
  dragHypercube(hypercube, { changeX: 0, changeY: 0, ...drag });
  return hypercube.pose;
}

function expectPose(pose, dimension, anglesByPlane) {
  const expectedPose = createPose(dimension, (i, j) => anglesByPlane[`${i}${j}`] ?? 0);
  expect(getMaxDifference(pose, expectedPose)).toBeLessThan(1e-9);
}

test.each([0.1, 2])(
  'a step turns the fastest plane, at %d rad/s, by 15° and others in proportion',
  (rate) => {
    const hypercube = createHypercube(4);

    stepHypercube(hypercube, [rate / 2, 0, 0, 0, 0, -rate]);

    expectPose(hypercube.pose, 4, { '01': 7.5 * DEGREE, 23: -15 * DEGREE });
  },
);

test('a step with all rates at 0 changes nothing', () => {
  const hypercube = createHypercube(3);

  stepHypercube(hypercube, [0, 0, 0]);

  expectPose(hypercube.pose, 3, {});
});

test.each([
  ['one finger to the right', 4, { numberOfPointers: 1, changeX: 100 }, { '02': 0.8 }],
  ['one finger upward', 4, { numberOfPointers: 1, changeY: -100 }, { 12: 0.8 }],
  ['two fingers to the right', 4, { numberOfPointers: 2, changeX: 100 }, { '03': 0.8 }],
  ['two fingers upward', 6, { numberOfPointers: 2, changeY: -100 }, { 13: 0.8 }],
  ['two fingers to the right', 3, { numberOfPointers: 2, changeX: 100 }, { '02': 0.8 }],
])('a drag of %s in %iD turns one plane', (description, dimension, drag, expectedAngles) => {
  expectPose(getPoseAfterDrag(dimension, drag), dimension, expectedAngles);
});

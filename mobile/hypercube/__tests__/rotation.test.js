import * as fc from 'fast-check';

import { hypercubeArbitrary } from '../../testing/arbitraries.js';
import {
  getMaxDifference,
  getOrthonormalityError,
  getVertexPosition,
} from '../../testing/vectors.js';
import { createHypercube } from '../geometry.js';
import { projectVertices } from '../projection.js';
import { rotateHypercube } from '../rotation.js';

const rateArbitrary = fc
  .integer({ min: -2000, max: 2000 })
  .filter(Boolean)
  .map((rate) => rate / 1000);
const ratesArbitrary = fc.array(rateArbitrary, { minLength: 15, maxLength: 15 });

function runFrames(hypercube, rates, { seconds, frameRate = 60 }) {
  const frameCount = Math.round(seconds * frameRate);
  for (let frame = 0; frame < frameCount; frame++) {
    rotateHypercube(hypercube, rates, seconds / frameCount);
  }
  return hypercube;
}

test('a positive rate in x₁x₂ turns x₂ toward x₁, which is clockwise on screen', () => {
  const hypercube = runFrames(createHypercube(3), [1, 0, 0], { seconds: Math.PI / 2 });
  const topLeftVertex = 0b010;

  expect(getMaxDifference(getVertexPosition(hypercube, topLeftVertex), [1, 1, -1])).toBeLessThan(
    1e-9,
  );
});

test('a plane is fixed in the frame of the viewer: x₁x₂ changes no depth in any pose', () => {
  fc.assert(
    fc.property(hypercubeArbitrary, (hypercube) => {
      const getHiddenCoordinates = () => getVertexPosition(hypercube, 0).slice(2);
      const expected = getHiddenCoordinates();

      rotateHypercube(hypercube, [1], 0.1);

      expect(getHiddenCoordinates()).toEqual(expected);
    }),
  );
});

test('acceptance check 4: x₃x₄ at 1 rad/s brings a projected vertex back first after 2π s', () => {
  const rates = [0, 0, 0, 0, 0, 1];
  const getVertexAfter = (seconds) =>
    projectVertices(runFrames(createHypercube(4), rates, { seconds })).slice(0, 3);
  const getDistanceAfter = (seconds) =>
    getMaxDifference(getVertexAfter(seconds), getVertexAfter(0));

  expect(getDistanceAfter(2 * Math.PI)).toBeLessThan(1e-9);
  for (const divisor of [2, 3, 4]) {
    expect(getDistanceAfter((2 * Math.PI) / divisor)).toBeGreaterThan(0.01);
  }
});

test('after one hour on all 15 planes the pose is orthonormal to 1e-9', () => {
  fc.assert(
    fc.property(ratesArbitrary, (rates) => {
      const hypercube = runFrames(createHypercube(6), rates, { seconds: 3600 });

      expect(getOrthonormalityError(hypercube)).toBeLessThan(1e-9);
    }),
    { numRuns: 2 },
  );
});

test('the 60th frame repairs a pose that has drifted', () => {
  const hypercube = createHypercube(4);
  hypercube.pose[1] = 0.01;

  runFrames(hypercube, [1], { seconds: 1 });

  expect(getOrthonormalityError(hypercube)).toBeLessThan(1e-12);
});

test('one plane turns through the same angle at 30, 60 and 120 Hz', () => {
  fc.assert(
    fc.property(fc.nat({ max: 14 }), rateArbitrary, (planeIndex, rate) => {
      const rates = new Array(15).fill(0).with(planeIndex, rate);
      const getPose = (frameRate) =>
        runFrames(createHypercube(6), rates, { seconds: 1, frameRate }).pose;

      expect(getMaxDifference(getPose(30), getPose(60))).toBeLessThan(1e-12);
      expect(getMaxDifference(getPose(120), getPose(60))).toBeLessThan(1e-12);
    }),
  );
});

test.each([null, undefined, NaN, -0.016, -Infinity])(
  'a frame time of %s moves nothing',
  (deltaSeconds) => {
    const hypercube = createHypercube(3);

    rotateHypercube(hypercube, [2, 2, 2], deltaSeconds);

    expect(getMaxDifference(hypercube.pose, createHypercube(3).pose)).toBe(0);
  },
);

test('any frame time over 0.1 s counts as 0.1 s', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.1, noNaN: true }), ratesArbitrary, (deltaSeconds, rates) => {
      const [actual, expected] = [createHypercube(6), createHypercube(6)];

      rotateHypercube(actual, rates, deltaSeconds);
      rotateHypercube(expected, rates, 0.1);

      expect(actual.pose).toEqual(expected.pose);
    }),
  );
});

import { createPose } from './rotation.js';

/** Returns a three-quarter view in which no edge hides another, for icons and thumbnails. */
export function createShowcasePose(dimension) {
  return createPose(dimension, (i, j) => {
    if (j === 2) return i === 0 ? 0.48 : -0.52;
    return j > 3 ? 0.25 * (i + 1) * (j % 2 === 0 ? 1 : -1) : 0;
  });
}

/** @param {() => number} getRandom Returns a number in [0, 1). */
export function createRandomPose(dimension, getRandom) {
  return createPose(dimension, () => getRandom() * 2 * Math.PI);
}

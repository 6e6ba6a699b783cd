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

/**
 * Returns the pose whose orthographic outline is the Petrie polygon, a regular 2n-gon: the n edge
 * directions fan out evenly over half a turn in x₁x₂. Each further pair of columns holds the next
 * odd harmonic of that fan, which makes the matrix orthogonal.
 */
export function createPetriePose(dimension) {
  return Array.from({ length: dimension * dimension }, (_, index) => {
    const row = Math.floor(index / dimension);
    const column = index % dimension;
    const harmonic = column % 2 === 0 ? column + 1 : column;
    const angle = (harmonic * row * Math.PI) / dimension;
    const isUnpairedColumn = harmonic === dimension;
    const amplitude = Math.sqrt((isUnpairedColumn ? 1 : 2) / dimension);
    return amplitude * (column % 2 === 0 ? Math.cos(angle) : Math.sin(angle));
  });
}

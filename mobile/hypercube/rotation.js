import { createHypercube, getPlaneCount, getPlanes } from './geometry.js';

/** The largest magnitude of a rotation rate, in rad/s. */
export const MAX_RATE = 2;

const MAX_DELTA_SECONDS = 0.1;
const ORTHONORMALIZATION_INTERVAL_FRAMES = 60;

export function createZeroRates(dimension) {
  'worklet';
  return new Array(getPlaneCount(dimension)).fill(0);
}

/** Returns one rate per plane from an object such as `{ x1x3: 0.5 }`. Other planes get 0. */
export function createRates(dimension, ratesByPlane) {
  return getPlanes(dimension).map(([i, j]) => ratesByPlane[`x${i + 1}x${j + 1}`] ?? 0);
}

export function clampRate(rate) {
  return Math.min(MAX_RATE, Math.max(-MAX_RATE, rate));
}

/** Returns the largest magnitude in `rates`. */
export function getMaxRate(rates) {
  'worklet';
  return Math.max(...rates.map((rate) => Math.abs(rate)));
}

/** Limits a frame time to 0…0.1 s, so that a stall causes no jump. Null and NaN count as 0. */
export function clampDeltaSeconds(deltaSeconds) {
  'worklet';
  return deltaSeconds > 0 ? Math.min(deltaSeconds, MAX_DELTA_SECONDS) : 0;
}

/** Applies `pose ← pose · R(i, j, angle)` in place. A positive `angle` turns xⱼ toward xᵢ. */
export function rotateInPlane({ dimension, pose }, i, j, angle) {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  for (let rowOffset = 0; rowOffset < pose.length; rowOffset += dimension) {
    const valueI = pose[rowOffset + i];
    const valueJ = pose[rowOffset + j];
    pose[rowOffset + i] = valueI * cosine + valueJ * sine;
    pose[rowOffset + j] = valueJ * cosine - valueI * sine;
  }
}

function getRowDotProduct({ dimension, pose }, rowA, rowB) {
  'worklet';
  let sum = 0;
  for (let column = 0; column < dimension; column++) {
    sum += pose[rowA * dimension + column] * pose[rowB * dimension + column];
  }
  return sum;
}

/** Removes accumulated rounding error from the pose with the Gram–Schmidt process. */
function orthonormalizePose(hypercube) {
  'worklet';
  const { dimension, pose } = hypercube;
  for (let row = 0; row < dimension; row++) {
    for (let earlierRow = 0; earlierRow < row; earlierRow++) {
      const dotProduct = getRowDotProduct(hypercube, row, earlierRow);
      for (let column = 0; column < dimension; column++) {
        pose[row * dimension + column] -= dotProduct * pose[earlierRow * dimension + column];
      }
    }
    const norm = Math.sqrt(getRowDotProduct(hypercube, row, row));
    for (let column = 0; column < dimension; column++) pose[row * dimension + column] /= norm;
  }
}

/** Advances the pose by one frame. `rates` holds one rate per plane, in rad/s. */
export function rotateHypercube(hypercube, rates, deltaSeconds) {
  'worklet';
  const { planes } = hypercube;
  const seconds = clampDeltaSeconds(deltaSeconds);
  for (let planeIndex = 0; planeIndex < planes.length; planeIndex++) {
    const rate = rates[planeIndex];
    const plane = planes[planeIndex];
    if (rate) rotateInPlane(hypercube, plane[0], plane[1], rate * seconds);
  }
  hypercube.frameCount += 1;
  if (hypercube.frameCount % ORTHONORMALIZATION_INTERVAL_FRAMES === 0) {
    orthonormalizePose(hypercube);
  }
}

/** Returns the pose reached by turning through `getAngle(i, j)` radians in each plane, in order. */
export function createPose(dimension, getAngle) {
  const hypercube = createHypercube(dimension);
  for (const [i, j] of hypercube.planes) rotateInPlane(hypercube, i, j, getAngle(i, j));
  return hypercube.pose;
}

import { getPlanes } from '../../../hypercube/geometry.js';
import { getMaxRate } from '../../../hypercube/rotation.js';

/** The angle, in radians, that a trail spans in the fastest plane. More vertices need less. */
export const TRAIL_ANGLES = { 3: 0.7, 4: 0.55, 5: 0.45, 6: 0.36 };

/** Motion below this fraction of the fastest rate counts as nearly still. */
export const STILL_FRACTION = 0.12;

/** Returns each rate as a fraction of the fastest one, so that a small residual stays visible. */
export function getRelativeRates(rates) {
  const maxRate = getMaxRate(rates);
  return rates.map((rate) => (maxRate > 0 ? rate / maxRate : 0));
}

/** If a point's dot product with `weights` is a quantity, returns the weights of its derivative. */
function differentiateWeights(weights, rates) {
  const derivative = weights.map(() => 0);
  getPlanes(weights.length).forEach(([i, j], axis) => {
    derivative[j] += rates[axis] * weights[i];
    derivative[i] -= rates[axis] * weights[j];
  });
  return derivative;
}

/**
 * Returns the weights that give a point's position, velocity and acceleration along the inset's
 * `x` and `y`. They do not depend on the pose. The unit of time is the duration of one trail.
 */
export function createInsetWeights(dimension, rates, selectedAxis) {
  const trailRates = getRelativeRates(rates).map((rate) => rate * TRAIL_ANGLES[dimension]);
  const [x, y] = getPlanes(dimension)[selectedAxis].map((coordinateIndex) => {
    const position = Array.from({ length: dimension }, (_, index) =>
      index === coordinateIndex ? 1 : 0,
    );
    const velocity = differentiateWeights(position, trailRates);
    return { position, velocity, acceleration: differentiateWeights(velocity, trailRates) };
  });
  return { x, y };
}

import { getPlaneCount } from '../../hypercube/geometry.js';
import { getMaxRate } from '../../hypercube/rotation.js';

/** In rad/s. An active plane starts at a magnitude between `baseRate` and twice that. */
export const DIFFICULTY_RULES = {
  easy: { baseRate: 0.3, tolerance: 0.05 },
  normal: { baseRate: 0.6, tolerance: 0.025 },
  hard: { baseRate: 1, tolerance: 0.01 },
};

export const HOLD_DURATION_MS = 1000;
export const PAUSE_LIMIT_MINUTES = 30;

/** The rate change, in rad/s, per px/s of swipe velocity. */
export const SWIPE_GAIN = 0.0004;
export const MAX_SWIPE_DELTA = 0.5;

/** The rate changes of the step buttons, in rad/s. */
export const STEP_DELTAS = [-0.5, -0.05, -0.01, 0.01, 0.05, 0.5];

/** Absorbs floating-point error in the comparison of a rate with the tolerance. */
export const RATE_EPSILON = 1e-9;

export function getActivePlaneCount(dimension) {
  return Math.min(getPlaneCount(dimension), dimension - 1);
}

/**
 * Returns the rate change of a released swipe. A finger that slows to a stop can report a velocity
 * against its `translationX`; such a swipe changes nothing.
 */
export function getSwipeDelta({ velocityX, translationX }) {
  if (velocityX * translationX < 0) return 0;
  return Math.min(MAX_SWIPE_DELTA, Math.max(-MAX_SWIPE_DELTA, velocityX * SWIPE_GAIN));
}

export function isWithinTolerance(rates, difficulty) {
  return getMaxRate(rates) <= DIFFICULTY_RULES[difficulty].tolerance + RATE_EPSILON;
}

import { MAX_RATE } from '../../../hypercube/rotation.js';
import { RATE_EPSILON } from '../rules.js';

/** The rate at the left end of the meter, in rad/s: below the smallest tolerance. */
const MIN_METER_RATE = 0.003;

/** Returns the position of `rate` on the logarithmic meter, in 0…100. */
export function getMeterPercent(rate) {
  const decades = Math.log10(Math.max(rate, MIN_METER_RATE) / MIN_METER_RATE);
  return (100 * decades) / Math.log10(MAX_RATE / MIN_METER_RATE);
}

/** Rounds up, so that a rate just outside the tolerance never reads as equal to it. */
export function formatMeterRate(rate) {
  return (Math.ceil(Math.max(0, rate - RATE_EPSILON) * 1000) / 1000).toFixed(3);
}

import { getRelativeRates, STILL_FRACTION } from './insetMotion.js';

const LONG_TRAIL_FRACTION = 0.75;

/** Puts the inset into words: the direction and the rough length of its trails, never a rate. */
export function describeInset(rates, selectedAxis) {
  const relativeRate = getRelativeRates(rates)[selectedAxis];
  if (Math.abs(relativeRate) <= STILL_FRACTION) return 'Not circling. Try the next axis.';
  const length = Math.abs(relativeRate) >= LONG_TRAIL_FRACTION ? 'Long' : 'Short';
  return relativeRate > 0
    ? `${length} trails, clockwise. Step down.`
    : `${length} trails, counterclockwise. Step up.`;
}

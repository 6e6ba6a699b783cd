import { getPlaneCount } from '../../hypercube/geometry.js';
import { createRandomGenerator } from '../../utils/random.js';

/** The largest rate of any plane at each speed, in rad/s. */
const MAX_RATES = { slow: 0.2, medium: 0.5, fast: 1 };

const DRIFT_INTERVAL_SECONDS = 20;
const DRIFT_DURATION_SECONDS = 5;

/** x₁x₃ keeps its direction and at least this fraction of the maximum, so the cube never stalls. */
const MIN_STEADY_FRACTION = 0.4;
const STEADY_PLANE_INDEX = 1;

/** The distance, in points, that the cube moves from the center to prevent OLED burn-in. */
export const POSITION_DRIFT_RADIUS = 16;

function createTargetRates({ dimension, speed, seed }, intervalIndex) {
  'worklet';
  const getRandom = createRandomGenerator(seed + intervalIndex);
  const steadyDirection = seed % 2 === 0 ? 1 : -1;
  const targetRates = [];
  for (let planeIndex = 0; planeIndex < getPlaneCount(dimension); planeIndex++) {
    const fraction =
      planeIndex === STEADY_PLANE_INDEX
        ? steadyDirection * (MIN_STEADY_FRACTION + (1 - MIN_STEADY_FRACTION) * getRandom())
        : getRandom() - getRandom();
    targetRates.push(fraction * MAX_RATES[speed]);
  }
  return targetRates;
}

/** Eases from 0 to 1 as `progress` does, and stays at 1 beyond it. */
function getEasedProgress(progress) {
  'worklet';
  return (1 - Math.cos(Math.min(1, progress) * Math.PI)) / 2;
}

/**
 * Returns the rates after `elapsedSeconds`. Every 20 s they ease to new random targets over 5 s.
 *
 * @param {{ dimension: number, speed: 'slow' | 'medium' | 'fast', seed: number }} config
 */
export function getDriftRates(config, elapsedSeconds) {
  'worklet';
  const intervalIndex = Math.floor(elapsedSeconds / DRIFT_INTERVAL_SECONDS);
  const progress = getEasedProgress(
    (elapsedSeconds % DRIFT_INTERVAL_SECONDS) / DRIFT_DURATION_SECONDS,
  );
  const targetRates = createTargetRates(config, intervalIndex);
  if (intervalIndex === 0 || progress === 1) return targetRates;
  return createTargetRates(config, intervalIndex - 1).map(
    (rate, index) => rate + (targetRates[index] - rate) * progress,
  );
}

/** Returns the cube's offset from the center. The two periods are coprime, so the path fills a square. */
export function getDriftOffset(elapsedSeconds) {
  'worklet';
  return {
    x: POSITION_DRIFT_RADIUS * Math.sin((2 * Math.PI * elapsedSeconds) / 97),
    y: POSITION_DRIFT_RADIUS * Math.sin((2 * Math.PI * elapsedSeconds) / 151),
  };
}

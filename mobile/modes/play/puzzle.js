import { createRandomPose } from '../../hypercube/poses.js';
import { createZeroRates } from '../../hypercube/rotation.js';
import { createRandomGenerator } from '../../utils/random.js';
import { DIFFICULTY_RULES, getActivePlaneCount } from './rules.js';

/** Returns the starting `rates` and `initialPose` that `seed` determines. */
export function createPuzzle({ dimension, difficulty, seed }) {
  const getRandom = createRandomGenerator(seed);
  const { baseRate } = DIFFICULTY_RULES[difficulty];
  const rates = createZeroRates(dimension);
  const inactiveAxes = [...rates.keys()];

  for (let count = 0; count < getActivePlaneCount(dimension); count++) {
    const [axis] = inactiveAxes.splice(Math.floor(getRandom() * inactiveAxes.length), 1);
    const sign = getRandom() < 0.5 ? -1 : 1;
    rates[axis] = sign * baseRate * (1 + getRandom());
  }
  return { rates, initialPose: createRandomPose(dimension, getRandom) };
}

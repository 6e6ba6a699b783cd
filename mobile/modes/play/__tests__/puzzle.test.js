import * as fc from 'fast-check';

import { createPlaySession } from '../session.js';

const ACTIVE_PLANE_COUNTS = { 3: 2, 4: 3, 5: 4, 6: 5 };
const BASE_RATES = { easy: 0.3, normal: 0.6, hard: 1 };
const LEADERBOARDS = [3, 4, 5, 6].flatMap((dimension) =>
  ['easy', 'normal', 'hard'].map((difficulty) => ({ dimension, difficulty })),
);
const seeds = fc.nat({ max: 2 ** 32 - 1 });

describe.each(LEADERBOARDS)('$dimension dimensions on $difficulty', ({ dimension, difficulty }) => {
  const createSession = (seed) =>
    createPlaySession({ sessionId: 'a', dimension, difficulty, seed });
  const getActiveRates = (seed) => createSession(seed).rates.filter((rate) => rate !== 0);

  test('every seed gives the active plane count of the dimension', () => {
    fc.assert(
      fc.property(seeds, (seed) => getActiveRates(seed).length === ACTIVE_PLANE_COUNTS[dimension]),
    );
  });

  test('every active rate is between the base rate and twice that', () => {
    const baseRate = BASE_RATES[difficulty];
    const isInRange = (rate) => Math.abs(rate) >= baseRate && Math.abs(rate) <= 2 * baseRate;

    fc.assert(fc.property(seeds, (seed) => getActiveRates(seed).every(isInRange)));
  });

  test('the same seed gives the same start', () => {
    fc.assert(
      fc.property(seeds, (seed) => {
        expect(createSession(seed)).toEqual(createSession(seed));
      }),
    );
  });
});

describe('across seeds', () => {
  const sessions = Array.from({ length: 100 }, (_, seed) =>
    createPlaySession({ sessionId: 'a', dimension: 6, difficulty: 'easy', seed }),
  );

  test('every plane turns in both directions', () => {
    for (let axis = 0; axis < 15; axis++) {
      const signs = sessions.map(({ rates }) => Math.sign(rates[axis]));
      expect(signs).toEqual(expect.arrayContaining([-1, 0, 1]));
    }
  });

  test('the initial poses differ', () => {
    expect(new Set(sessions.map(({ initialPose }) => initialPose.join())).size).toBe(100);
  });
});

import * as fc from 'fast-check';

import { getMaxRate } from '../../../hypercube/rotation.js';
import { dimensionArbitrary, seedArbitrary } from '../../../testing/arbitraries.js';
import { getMaxDifference } from '../../../testing/vectors.js';
import { getDriftOffset, getDriftRates, POSITION_DRIFT_RADIUS } from '../drift.js';

const EXPECTED_MAX_RATES = { slow: 0.2, medium: 0.5, fast: 1 };
const CONFIG = { dimension: 4, speed: 'medium', seed: 7 };

const configArbitrary = fc.record({
  dimension: dimensionArbitrary,
  speed: fc.constantFrom('slow', 'medium', 'fast'),
  seed: seedArbitrary,
});
const secondsArbitrary = fc.nat(86_400_000).map((milliseconds) => milliseconds / 1000);

function assertAtAnyTime(predicate) {
  fc.assert(fc.property(configArbitrary, secondsArbitrary, predicate), { numRuns: 1000 });
}

test('no rate exceeds the maximum of the chosen speed', () => {
  assertAtAnyTime(
    (config, seconds) =>
      getMaxRate(getDriftRates(config, seconds)) <= EXPECTED_MAX_RATES[config.speed],
  );
});

test('the cube is never nearly still', () => {
  assertAtAnyTime(
    (config, seconds) =>
      getMaxRate(getDriftRates(config, seconds)) > EXPECTED_MAX_RATES[config.speed] / 3,
  );
});

test('no rate jumps between two frames', () => {
  assertAtAnyTime(
    (config, seconds) =>
      getMaxDifference(getDriftRates(config, seconds), getDriftRates(config, seconds + 1 / 60)) <
      0.011,
  );
});

test.each([
  [0, 20],
  [25, 40],
])('the rates hold from %i s to %i s', (startSeconds, endSeconds) => {
  expect(getDriftRates(CONFIG, endSeconds)).toEqual(getDriftRates(CONFIG, startSeconds));
});

test('a drift is halfway after 2.5 of its 5 s', () => {
  const [before, after] = [getDriftRates(CONFIG, 20), getDriftRates(CONFIG, 25)];

  expect(after).not.toEqual(before);
  expect(getDriftRates(CONFIG, 22.5)).toEqual(
    before.map((rate, index) => expect.closeTo((rate + after[index]) / 2, 9)),
  );
});

test.each(['x', 'y'])('the position covers its whole %s range within three minutes', (axis) => {
  const offsets = Array.from({ length: 180 }, (_, seconds) => getDriftOffset(seconds)[axis]);

  expect(Math.max(...offsets)).toBeCloseTo(POSITION_DRIFT_RADIUS, 1);
  expect(Math.min(...offsets)).toBeCloseTo(-POSITION_DRIFT_RADIUS, 1);
});

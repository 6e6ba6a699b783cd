import * as fc from 'fast-check';
import * as v from 'valibot';

import { dimensionArbitrary } from '../../../testing/arbitraries.js';
import { sandboxRecord } from '../sandboxRecord.js';
import { getRates, sandboxReducer } from '../sandboxReducer.js';

const parseRecord = (data) => v.parse(sandboxRecord.schema, data);

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('selectDimension'), dimension: dimensionArbitrary }),
  fc.record({
    type: fc.constant('slideRate'),
    planeIndex: fc.nat(14),
    rate: fc.double({ noNaN: true }),
  }),
  fc.record({ type: fc.constantFrom('zeroRates', 'restoreRates') }),
);

test('after any actions the record is valid and reloads unchanged', () => {
  fc.assert(
    fc.property(fc.array(actionArbitrary), (actions) => {
      const state = actions.reduce(sandboxReducer, parseRecord({}));

      expect(parseRecord(JSON.parse(JSON.stringify(state)))).toEqual(state);
    }),
  );
});

test('a rate is clamped to ±2', () => {
  const state = sandboxReducer(parseRecord({}), { type: 'slideRate', planeIndex: 0, rate: -9 });

  expect(getRates(state)).toEqual([-2, 0, 0]);
});

test('a slider moved after Zero all starts from zeros, not from the kept rates', () => {
  const zeroedState = parseRecord({ rates: { 3: [1, 1, 1] }, isZeroed: true });

  const state = sandboxReducer(zeroedState, { type: 'slideRate', planeIndex: 1, rate: 0.5 });

  expect(getRates(state)).toEqual([0, 0.5, 0]);
});

test('an out-of-range stored rate resets only that rate', () => {
  expect(getRates(parseRecord({ rates: { 3: [0.5, 7, -1] } }))).toEqual([0.5, 0, -1]);
});

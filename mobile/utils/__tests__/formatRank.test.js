import * as fc from 'fast-check';

import { formatRank } from '../formatRank.js';

test('a rank has the thousands separators of en-US', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (rank) => {
      expect(formatRank(rank)).toBe(rank.toLocaleString('en-US'));
    }),
  );
});

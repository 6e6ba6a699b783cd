import { formatDuration, formatSigned } from '../format.js';

test.each([
  [0.4, '+0.40'],
  [-0.65, '−0.65'],
  [0, '0.00'],
  [-0.001, '0.00'],
])('%d is formatted as %s', (value, expected) => {
  expect(formatSigned(value, 2)).toBe(expected);
});

test.each([
  [0, 2, '0:00.00'],
  [17_429, 2, '0:17.42'],
  [59_999, 1, '0:59.9'],
  [24_000, 0, '0:24'],
  [3_723_450, 2, '1:02:03.45'],
])('%i ms with %i fraction digits is formatted as %s', (durationMs, fractionDigits, expected) => {
  expect(formatDuration(durationMs, fractionDigits)).toBe(expected);
});

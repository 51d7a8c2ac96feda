import fc from 'fast-check';

import { formatInputNumber } from './formatInputNumber';
import { createFormatter } from './formatter';
import { parseDecimal } from './parseDecimal';

const createLocalFormatter = (decimalSeparator, groupingSeparator) =>
  createFormatter({ decimalSeparator, groupingSeparator, currency: 'AUD', currencyDisplay: 'symbol' });

it.each([
  [0, '0'],
  [520000, '520,000'],
  [-0.25, '−0.25'],
  [1e-7, '0.0000001'],
  [1234.123456789, '1,234.123456789'],
])('formats %d as %s', (value, expectedText) => {
  expect(formatInputNumber(value, createLocalFormatter('.', ','))).toBe(expectedText);
});

it.each([
  ['.', ','],
  [',', '.'],
  [',', '\u202F'],
])(
  'round-trips through parseDecimal with separators "%s" and "%s"',
  (decimalSeparator, groupingSeparator) => {
    const formatter = createLocalFormatter(decimalSeparator, groupingSeparator);
    const values = fc.oneof(
      fc.double({ min: 1e-12, max: 1e8, noNaN: true }),
      fc.integer({ min: -1e8, max: 1e8 }).map((thousandths) => thousandths / 1000),
    );
    fc.assert(
      fc.property(values, (value) => {
        expect(parseDecimal(formatInputNumber(value, formatter), decimalSeparator)).toEqual({ value });
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);

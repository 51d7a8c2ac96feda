import fc from 'fast-check';

import numberInputs from '../../test/fixtures/number-inputs.json';
import { createFormatter } from './formatter';
import { parseDecimal } from './parseDecimal';

const PASTED_CASES = [
  ['1.234', ',', 1234],
  ['1.234.567', ',', 1234567],
  ['1\u202F234,56 €', ',', 1234.56],
  ['1’234.5', '.', 1234.5],
  ['AUD 520,000', '.', 520000],
  ['-$1,200', '.', -1200],
  ['1,5k', ',', 1500],
  ['1.1m', '.', 1100000],
  ['\u200E6.5\n', '.', 6.5],
  ['5 mil', '.', null],
  ['5 6', '.', null],
  ['--5', '.', null],
  ['1,234,5', '.', null],
  ['1.234,567.8', '.', null],
  ['.', '.', null],
  ['Infinity', '.', null],
  ['0x10', '.', null],
  ['9'.repeat(400), '.', null],
];

it.each([...numberInputs.cases, ...PASTED_CASES])(
  'reads %j with separator %j as %p',
  (text, separator, value) => {
    expect(parseDecimal(text, separator)).toEqual(value === null ? { error: expect.any(String) } : { value });
  },
);

it('distinguishes empty text from unreadable text', () => {
  expect([' ', 'abc'].map((text) => parseDecimal(text, '.'))).toEqual([
    { error: 'empty' },
    { error: 'unreadable' },
  ]);
});

it.each([
  ['.', ','],
  [',', '.'],
  [',', '\u202F'],
  ['.', '’'],
])(
  'reads back what the formatter writes with separators %j and %j',
  (decimalSeparator, groupingSeparator) => {
    const formatter = createFormatter({
      decimalSeparator,
      groupingSeparator,
      currency: 'AUD',
      currencyDisplay: 'symbol',
    });
    const values = fc
      .tuple(fc.integer(), fc.constantFrom(1, 100, 1000, 1e6))
      .map(([digits, divisor]) => digits / divisor);
    fc.assert(
      fc.property(values, (value) => {
        expect(parseDecimal(formatter.formatNumber(value, 6), decimalSeparator)).toEqual({ value });
      }),
      { seed: 1, numRuns: 300, examples: [[1.234], [1234]] },
    );
  },
);

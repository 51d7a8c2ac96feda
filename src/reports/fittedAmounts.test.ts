import { createFormatter } from '../utils/formatter';
import { selectFittingFormat } from './fittedAmounts';

const formatter = createFormatter({
  decimalSeparator: '.',
  groupingSeparator: ',',
  currency: 'HKD',
  currencyDisplay: 'code',
});

it('abbreviates every amount when one between the extremes is too long', () => {
  expect(selectFittingFormat([0, 150000000, 2e12], 7, formatter)(150000000)).toBe('150M');
});

it.each([
  [14, '−HKD\u00A01,058,803'],
  [10, '−1,058,803'],
  [7, '−1.06M'],
])('writes the longest amount in %i characters', (maxLength, expectedText) => {
  expect(selectFittingFormat([5, -1058803], maxLength, formatter)(-1058803)).toBe(expectedText);
});

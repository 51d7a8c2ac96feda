import { formatter } from '../../../../test/fixtures/formatter';
import { familyHome } from '../../../../test/fixtures/scenarios';
import { readKnownRepayment } from './knownRepayment';

it.each([
  ['', {}],
  ['3,319', { termMonths: 300 }],
  ['2000', { error: 'This doesn’t cover the interest of $2,557 a month, so the loan would never be repaid' }],
  ['2560', { error: 'At this amount the loan would take more than 50 years' }],
  ['lots', { error: 'That can’t be read as a number' }],
])('reads a repayment of "%s" on 520,000 at 5.9%%', (repaymentText, expectedResult) => {
  expect(readKnownRepayment(repaymentText, familyHome.loan, formatter)).toEqual(expectedResult);
});

it('asks for the loan while its balance is invalid', () => {
  const loan = { ...familyHome.loan, balance: NaN };

  expect(readKnownRepayment('3000', loan, formatter)).toEqual({ error: 'Enter the balance and rate first' });
});

import { findBreakEvenReturn } from '../engine';
import {
  BORROWER_INPUTS,
  EXAMPLE_TAX,
  overrideInputs,
  projectDebtFirst,
  projectInvestFirst,
} from './examples';
import { loadMarketHistory } from './marketHistory';

// Statements about the model that articles make outside their worked examples.

const { annualRatePct } = BORROWER_INPUTS.loan;
const findBreakEven = (overrides) => findBreakEvenReturn(overrideInputs(BORROWER_INPUTS, overrides));

it('raises the break-even return above the loan rate with a fee', () => {
  expect(findBreakEven({ investment: { feePct: 0.5 } })).toBeGreaterThan(annualRatePct);
});

it('lowers the break-even return with deductible interest', () => {
  const deductibleBreakEvenPct = findBreakEven({ tax: EXAMPLE_TAX, loan: { interestDeductible: true } });
  expect(deductibleBreakEvenPct).toBeLessThan(findBreakEven({ tax: EXAMPLE_TAX }));
});

it('has no break-even return without a surplus', () => {
  expect(findBreakEven({ cashFlow: { monthlySurplus: 0 } })).toBeNull();
});

it('charges the same interest whether the surplus goes to the loan or the offset', () => {
  const { totalInterest } = projectDebtFirst(BORROWER_INPUTS, { loan: { extraPaymentTarget: 'offset' } });
  expect(totalInterest).toBeCloseTo(projectDebtFirst(BORROWER_INPUTS).totalInterest);
});

it('gives the same result at any frequency without acceleration', () => {
  const { endNetWorth } = projectDebtFirst(BORROWER_INPUTS, { loan: { frequency: 'weekly' } });
  expect(endNetWorth).toBe(projectDebtFirst(BORROWER_INPUTS).endNetWorth);
});

it('lowers the repayment with semiannual compounding', () => {
  const { monthlyRepayment } = projectDebtFirst(BORROWER_INPUTS, { loan: { compounding: 'semiannual' } });
  expect(monthlyRepayment).toBeLessThan(projectDebtFirst(BORROWER_INPUTS).monthlyRepayment);
});

it('gives the same result at any yield when income is untaxed and reinvested', () => {
  const { endNetWorth } = projectInvestFirst(BORROWER_INPUTS, { investment: { incomeYieldPct: 0 } });
  expect(endNetWorth).toBeCloseTo(projectInvestFirst(BORROWER_INPUTS).endNetWorth);
});

it('has a market history whose annualised real return rounds to 7%', () => {
  const { realGrossReturns } = loadMarketHistory();
  const totalGrowth = realGrossReturns.reduce((product, grossReturn) => product * grossReturn);
  expect(totalGrowth ** (12 / realGrossReturns.length)).toBeCloseTo(1.07, 2);
});

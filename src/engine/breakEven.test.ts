import { createInputs, familyHomeInputs } from '../../test/fixtures/modelCases';
import { analyzeBreakEven, calculateEndNetWorth, findBreakEvenReturn } from '.';
import { analyzeDifference } from './breakEven';

const cashFlow = { monthlySurplus: 1000 };

test('the higher strategy changes within 0.001 of the break-even return', () => {
  const { returnPct } = analyzeBreakEven(familyHomeInputs);
  const signs = [returnPct - 0.001, returnPct + 0.001].map((expectedReturnPct) => {
    const inputs = createInputs({ investment: { expectedReturnPct } }, familyHomeInputs);
    return Math.sign(calculateEndNetWorth(inputs, 0) - calculateEndNetWorth(inputs, 100));
  });

  expect(signs).toEqual([-1, 1]);
});

test('an interest-free loan breaks even at 0, without a negative sign', () => {
  expect(findBreakEvenReturn(createInputs({ cashFlow, loan: { annualRatePct: 0 } }))).toBe(0);
});

test.each([
  ['no spare cash', {}],
  ['no loan', { cashFlow, loan: { balance: 0 } }],
])('%s is a tie at every return', (_, overrides) => {
  expect(analyzeBreakEven(createInputs(overrides))).toEqual({ kind: 'tie' });
});

test('a loan rate above the highest return after fees leaves debt first always higher', () => {
  const inputs = createInputs({ cashFlow, loan: { annualRatePct: 29 }, investment: { feePct: 5 } });

  expect(analyzeBreakEven(inputs)).toEqual({ kind: 'debtFirstAlwaysHigher' });
});

describe('a small, short loan whose difference shrinks to a tie after 50 years at -20%', () => {
  const inputs = createInputs({ horizonYears: 50, cashFlow, loan: { balance: 500, termMonths: 6 } });

  test('findBreakEvenReturn, which checks only the ends of the range, gives null', () => {
    expect(findBreakEvenReturn(inputs)).toBeNull();
  });

  test('analyzeBreakEven finds the loan rate', () => {
    expect(analyzeBreakEven(inputs)).toEqual({ kind: 'found', returnPct: 6 });
  });
});

test.each([
  ['investFirstAlwaysHigher', (returnPct) => returnPct + 20],
  ['inverted', (returnPct) => -returnPct],
  ['tie', (returnPct) => Math.sign(returnPct) * 0.004],
])('analyzeDifference recognises %s', (kind, calculateDifference) => {
  expect(analyzeDifference(calculateDifference, [-20, 30])).toEqual({ kind });
});

import fc from 'fast-check';

import { getYearMonth, type ScenarioInputs } from '../src/engine';

/** A fixed seed keeps property tests reproducible. */
export const SEEDED_RUNS = { seed: 20270110, numRuns: 200 };

/** Values with two decimals, as the editor accepts them. Both limits and 0 occur often. */
function createDecimalArbitrary(min: number, max: number) {
  const anyValue = fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
  return fc.oneof(
    { weight: 5, arbitrary: anyValue },
    { weight: 1, arbitrary: fc.constantFrom(min, max, Math.max(min, 0)) },
  );
}

/** Mostly household-sized amounts: uniform ones up to `max` would clear nearly every loan in month 1. */
function createAmountArbitrary(typicalMax: number, max: number) {
  return fc.oneof(
    { weight: 4, arbitrary: createDecimalArbitrary(0, typicalMax) },
    { weight: 1, arbitrary: createDecimalArbitrary(0, max) },
  );
}

const MAX_AMOUNT = 100_000_000;
const loanRateArbitrary = createDecimalArbitrary(0, 30);
const taxRateArbitrary = createDecimalArbitrary(0, 70);

function createLoanArbitrary(yearMonthArbitrary: fc.Arbitrary<string>) {
  const endYearMonth = fc.option(yearMonthArbitrary);
  const capArbitrary = fc.oneof(
    fc.record({ kind: fc.constant('percent'), annualLimit: createDecimalArbitrary(0, 100), endYearMonth }),
    fc.record({
      kind: fc.constant('amount'),
      annualLimit: createAmountArbitrary(30_000, MAX_AMOUNT),
      endYearMonth,
    }),
  );
  return fc.record({
    balance: createAmountArbitrary(1_500_000, MAX_AMOUNT),
    annualRatePct: loanRateArbitrary,
    termMonths: fc.integer({ min: 1, max: 600 }),
    frequency: fc.constantFrom('weekly', 'fortnightly', 'monthly'),
    offsetBalance: createAmountArbitrary(100_000, MAX_AMOUNT),
    interestDeductible: fc.boolean(),
    acceleratedRepayment: fc.boolean(),
    compounding: fc.constantFrom('monthly', 'semiannual'),
    extraPaymentTarget: fc.constantFrom('loan', 'offset'),
    releasedOffsetTarget: fc.constantFrom('invest', 'cash'),
    rateChanges: fc.uniqueArray(
      fc.record({ effectiveYearMonth: yearMonthArbitrary, annualRatePct: loanRateArbitrary }),
      { maxLength: 4, selector: (change) => change.effectiveYearMonth },
    ),
    overpaymentCap: fc.option(capArbitrary, { freq: 2 }),
  });
}

const investmentArbitrary = fc
  .record({
    expectedReturnPct: createDecimalArbitrary(-20, 30),
    volatilityPct: createDecimalArbitrary(0, 60),
    incomeYieldPct: createDecimalArbitrary(0, 20),
    feePct: createDecimalArbitrary(0, 10),
    accountType: fc.constantFrom('taxable', 'sheltered'),
    reinvestIncome: fc.boolean(),
  })
  .filter(({ incomeYieldPct, expectedReturnPct }) => incomeYieldPct <= expectedReturnPct + 20);

const taxArbitrary = fc.record({
  marginalRatePct: taxRateArbitrary,
  dividendCreditPct: taxRateArbitrary,
  capitalGainsMode: fc.constantFrom('none', 'discount50', 'inclusion50', 'full', 'indexed'),
  capitalGainsRatePct: fc.option(taxRateArbitrary),
  incomeTaxable: fc.boolean(),
});

function createInputsArbitrary(startYearMonth: string, horizonYears: number) {
  const yearMonthArbitrary = fc
    .integer({ min: 1, max: horizonYears * 12 })
    .map((monthIndex) => getYearMonth(startYearMonth, monthIndex));
  const lumpSumArbitrary = fc.record({
    date: fc.tuple(yearMonthArbitrary, fc.constantFrom('01', '15', '28')).map((parts) => parts.join('-')),
    amount: createAmountArbitrary(50_000, MAX_AMOUNT).filter((amount) => amount > 0),
    target: fc.constantFrom('debt', 'invest', 'offset', 'strategy'),
  });
  return fc.record({
    startYearMonth: fc.constant(startYearMonth),
    horizonYears: fc.constant(horizonYears),
    inflationPct: createDecimalArbitrary(-5, 20),
    loan: createLoanArbitrary(yearMonthArbitrary),
    cashFlow: fc.record({
      monthlySurplus: createAmountArbitrary(5000, 10_000_000),
      surplusGrowthPct: createDecimalArbitrary(-20, 20),
    }),
    lumpSums: fc.array(lumpSumArbitrary, { maxLength: 5 }),
    investment: investmentArbitrary,
    tax: taxArbitrary,
  });
}

/** Valid `ScenarioInputs` over the whole range of every field, as plain JSON objects. */
export const scenarioInputsArbitrary: fc.Arbitrary<ScenarioInputs> = fc
  .tuple(fc.integer({ min: 1, max: 120 }), fc.integer({ min: 1, max: 50 }))
  .chain(([startMonthIndex, horizonYears]) =>
    createInputsArbitrary(getYearMonth('2025-01', startMonthIndex), horizonYears),
  )
  .map((inputs) => JSON.parse(JSON.stringify(inputs)));

export const debtSplitPctArbitrary = fc.integer({ min: 0, max: 100 });

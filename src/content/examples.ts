import { cumsum } from 'd3-array';

import {
  calculateProjection,
  DEBT_FIRST_SPLIT_PCT,
  getYearMonth,
  INVEST_FIRST_SPLIT_PCT,
  MONTHS_PER_YEAR,
  type Projection,
  type ScenarioInputs,
} from '../engine';
import { getStrategyName } from '../locales/en/strategies';
import { createDefaultContent } from '../scenario/defaults';
import { deriveScenarioInputs } from '../scenario/inputs';
import { getStrategyStyle } from '../styles/seriesStyles';
import type { Formatter } from '../utils/formatter';
import type { ExampleLine, WorkedExample } from './types';

export const EXAMPLE_HORIZON_YEARS = 25;
export const EXAMPLE_MONTH_COUNT = EXAMPLE_HORIZON_YEARS * MONTHS_PER_YEAR;

type NestedKey = 'loan' | 'cashFlow' | 'investment' | 'tax';
type InputOverrides = { [Key in NestedKey]?: Partial<ScenarioInputs[Key]> } & {
  lumpSums?: ScenarioInputs['lumpSums'];
};

export function overrideInputs(inputs: ScenarioInputs, overrides: InputOverrides): ScenarioInputs {
  return {
    ...inputs,
    loan: { ...inputs.loan, ...overrides.loan },
    cashFlow: { ...inputs.cashFlow, ...overrides.cashFlow },
    lumpSums: overrides.lumpSums ?? inputs.lumpSums,
    investment: { ...inputs.investment, ...overrides.investment },
    tax: { ...inputs.tax, ...overrides.tax },
  };
}

/** An untaxed scenario with the default loan options. No example shows a date, so `startYearMonth` is arbitrary. */
const DEFAULT_INPUTS = deriveScenarioInputs(
  createDefaultContent({
    name: '',
    settings: { defaultRegion: 'NONE', currentLawRegions: [], defaultInflationPct: 2.5 },
    startYearMonth: '2027-01',
    deviceCurrency: null,
  }),
);

/** Sets every value that the articles quote, so that a change of default cannot contradict their text. */
export const BORROWER_INPUTS = overrideInputs(
  { ...DEFAULT_INPUTS, horizonYears: EXAMPLE_HORIZON_YEARS },
  {
    loan: { balance: 400_000, annualRatePct: 6, termMonths: EXAMPLE_MONTH_COUNT },
    cashFlow: { monthlySurplus: 1_000 },
    investment: { expectedReturnPct: 7, volatilityPct: 15, incomeYieldPct: 3, feePct: 0 },
  },
);

export const LOAN_ONLY_INPUTS = overrideInputs(BORROWER_INPUTS, { cashFlow: { monthlySurplus: 0 } });

export const INVESTOR_INPUTS = overrideInputs(BORROWER_INPUTS, {
  loan: { balance: 0 },
  cashFlow: { monthlySurplus: 500 },
});

export const EXAMPLE_TAX: ScenarioInputs['tax'] = {
  marginalRatePct: 30,
  dividendCreditPct: 0,
  capitalGainsMode: 'full',
  capitalGainsRatePct: 15,
  incomeTaxable: true,
};

export function projectDebtFirst(inputs: ScenarioInputs, overrides: InputOverrides = {}): Projection {
  return calculateProjection(overrideInputs(inputs, overrides), DEBT_FIRST_SPLIT_PCT);
}

export function projectInvestFirst(inputs: ScenarioInputs, overrides: InputOverrides = {}): Projection {
  return calculateProjection(overrideInputs(inputs, overrides), INVEST_FIRST_SPLIT_PCT);
}

export function getExampleYearMonth(monthIndex: number): string {
  return getYearMonth(BORROWER_INPUTS.startYearMonth, monthIndex);
}

export function getDebtFreeMonth({ debtFreeMonth }: Projection): number {
  if (debtFreeMonth === null) throw new RangeError('debtFreeMonth is null: termMonths exceeds the horizon.');
  return debtFreeMonth;
}

export function accumulateSeries(values: number[]): number[] {
  return Array.from(cumsum(values));
}

export function subtractSeries(minuends: number[], subtrahends: number[]): number[] {
  return minuends.map((minuend, index) => minuend - subtrahends[index]);
}

/** 'A loan of $400,000 at 6% has 25 years to run' */
export function describeLoan({ loan }: ScenarioInputs, { formatMoney, formatPercent }: Formatter): string {
  const termYears = loan.termMonths / MONTHS_PER_YEAR;
  return `A loan of ${formatMoney(loan.balance)} at ${formatPercent(loan.annualRatePct)} has ${termYears} years to run`;
}

/** `describeLoan` of `BORROWER_INPUTS`, followed by its surplus. */
export function describeBorrower(formatter: Formatter): string {
  const surplus = formatter.formatMoney(BORROWER_INPUTS.cashFlow.monthlySurplus);
  return `${describeLoan(BORROWER_INPUTS, formatter)}, and there is ${surplus} spare each month`;
}

/** '$500 a month is invested for 25 years at 7% a year' */
export function describeInvestor({ formatMoney, formatPercent }: Formatter): string {
  const { cashFlow, investment } = INVESTOR_INPUTS;
  return `${formatMoney(cashFlow.monthlySurplus)} a month is invested for ${EXAMPLE_HORIZON_YEARS} years at ${formatPercent(investment.expectedReturnPct)} a year`;
}

export const LINE_STYLES = {
  primary: { color: 'accent', shape: 'circle' },
  secondary: { color: 'hybrid', shape: 'diamond' },
  baseline: { color: 'textSecondary', shape: 'square', isDashed: true },
} satisfies Record<string, Omit<ExampleLine, 'label'>>;

export function createStrategyLine(debtSplitPct: number): ExampleLine {
  return { ...getStrategyStyle(debtSplitPct), label: getStrategyName(debtSplitPct) };
}

/** Checks at compile time that `calculate` returns a value for every key of `figures` and `lines`. */
export function defineExample<FigureKey extends string, LineKey extends string>(
  example: WorkedExample<FigureKey, LineKey>,
): WorkedExample {
  return example;
}

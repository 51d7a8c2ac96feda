import { range } from 'd3-array';

import { INPUT_LIMITS, type NumberRange } from '../config/inputLimits';
import { TAX_SCHEDULES } from '../config/taxBands';
import { getEffectiveTaxRates, type ScenarioInputs } from '../engine';
import { deriveScenarioInputs } from '../scenario/inputs';
import type { ScenarioContent } from '../scenario/types';
import { getValidReturnRange } from './returnRanges';

export const COLUMN_AXES = ['taxRate', 'loanRate'] as const;
export type ColumnAxis = (typeof COLUMN_AXES)[number];

type SensitivityColumn = { ratePct: number; inputs: ScenarioInputs };

export type SensitivityAxes = {
  returnsPct: number[];
  columns: SensitivityColumn[];
  /** The cell of the scenario as entered. */
  ownCell: { rowIndex: number; columnIndex: number };
};

const ROW_COUNT = 7;
const RETURN_STEP_PCT = 1;
const LOAN_RATE_STEP_PCT = 1;
const TYPED_TAX_RATE_STEP_PCT = 5;

/** At most `count` consecutive entries of `ascendingValues`, centred on `ownValue` as far as the ends allow. */
function selectWindow(ascendingValues: number[], ownValue: number, count: number): number[] {
  const centredStartIndex = ascendingValues.indexOf(ownValue) - Math.floor(count / 2);
  const startIndex = Math.max(0, Math.min(centredStartIndex, ascendingValues.length - count));
  return ascendingValues.slice(startIndex, startIndex + count);
}

function listSteppedValues(
  ownValue: number,
  step: number,
  count: number,
  { min, max }: NumberRange,
): number[] {
  const values = range(1 - count, count)
    .map((stepCount) => (stepCount === 0 ? ownValue : Number((ownValue + stepCount * step).toFixed(6))))
    .filter((value) => value === ownValue || (value >= min && value <= max));
  return selectWindow(values, ownValue, count);
}

/** The neighbouring bands of a chosen band, or even steps around a typed rate. */
function createTaxColumns(content: ScenarioContent, count: number): SensitivityColumn[] {
  const { region, tax } = content;
  const bands = TAX_SCHEDULES[region].find((schedule) =>
    schedule.bands.some(({ id }) => id === tax.bandId),
  )?.bands;
  const ownRatePct = tax.marginalRatePct;
  const bandRatesPct = new Set([ownRatePct, ...(bands ?? []).map((band) => band.marginalRatePct)]);
  const ratesPct = bands
    ? selectWindow(
        [...bandRatesPct].sort((first, second) => first - second),
        ownRatePct,
        count,
      )
    : listSteppedValues(ownRatePct, TYPED_TAX_RATE_STEP_PCT, count, INPUT_LIMITS.taxRatePct);

  return ratesPct.map((ratePct) => {
    const bandId = bands?.find((band) => band.marginalRatePct === ratePct)?.id ?? null;
    const columnTax = ratePct === ownRatePct ? tax : { ...tax, bandId, marginalRatePct: ratePct };
    return { ratePct, inputs: deriveScenarioInputs({ ...content, tax: columnTax }) };
  });
}

/** Each column moves the opening rate and every later rate change by the same amount. */
function createLoanRateColumns(content: ScenarioContent, count: number): SensitivityColumn[] {
  const { loan } = content;
  const limits = INPUT_LIMITS.loanRatePct;
  return listSteppedValues(loan.annualRatePct, LOAN_RATE_STEP_PCT, count, limits).map((ratePct) => {
    const shiftPct = ratePct - loan.annualRatePct;
    const rateChanges = loan.rateChanges.map((change) => ({
      ...change,
      annualRatePct: Math.min(limits.max, Math.max(limits.min, change.annualRatePct + shiftPct)),
    }));
    const columnLoan = { ...loan, annualRatePct: ratePct, rateChanges };
    return { ratePct, inputs: deriveScenarioInputs({ ...content, loan: columnLoan }) };
  });
}

/** Rows and columns around the entered values, all within the input limits. */
export function createSensitivityAxes(
  content: ScenarioContent,
  columnAxis: ColumnAxis,
  maxColumnCount: number,
): SensitivityAxes {
  const { investment, tax, loan } = content;
  const ownReturnPct = investment.expectedReturnPct;
  const returnsPct = listSteppedValues(
    ownReturnPct,
    RETURN_STEP_PCT,
    ROW_COUNT,
    getValidReturnRange(investment),
  );
  const isTaxAxis = columnAxis === 'taxRate';
  const columns = (isTaxAxis ? createTaxColumns : createLoanRateColumns)(content, maxColumnCount);
  const ownRatePct = isTaxAxis ? tax.marginalRatePct : loan.annualRatePct;
  return {
    returnsPct,
    columns,
    ownCell: {
      rowIndex: returnsPct.indexOf(ownReturnPct),
      columnIndex: columns.findIndex(({ ratePct }) => ratePct === ownRatePct),
    },
  };
}

/** False when every tax column gives the same result, as in a sheltered account or an untaxed region. */
export function doesTaxRateMatter(content: ScenarioContent, maxColumnCount: number): boolean {
  const effectiveRates = createTaxColumns(content, maxColumnCount).map(({ inputs }) =>
    getEffectiveTaxRates(inputs),
  );
  const [first] = effectiveRates;
  return (
    content.loan.interestDeductible ||
    effectiveRates.some(
      (rates) => rates.incomeRatePct !== first.incomeRatePct || rates.gainsRatePct !== first.gainsRatePct,
    )
  );
}

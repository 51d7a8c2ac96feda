import { sum } from 'd3-array';

import { idleOffsetScenario } from '../../test/fixtures/resultScenarios';
import { mergeContent } from '../../test/fixtures/scenarios';
import { calculateProjection } from '../engine';
import { deriveScenarioInputs } from '../scenario/inputs';
import { createMoneyBasis } from './moneyBasis';
import { createSchedule } from './scheduleRows';

const inputs = deriveScenarioInputs(mergeContent(idleOffsetScenario, { loan: { interestDeductible: true } }));
const projection = calculateProjection(inputs, 50);
const createTestSchedule = (isTodaysMoney = false) =>
  createSchedule(projection, inputs.startYearMonth, createMoneyBasis(inputs, isTodaysMoney));

it('accounts for all the money in every month', () => {
  for (const { values } of createTestSchedule().createMonthlyRows()) {
    const { repayment, extraPayment, offsetChange, releasedToCash, invested } = values;
    expect(repayment + extraPayment + offsetChange + releasedToCash + invested).toBeCloseTo(
      values.moneyIn + values.taxSaved,
    );
  }
});

it('has yearly interest that sums to the total interest', () => {
  const rows = createTestSchedule().createYearlyRows();

  expect(sum(rows, (row) => row.values.interest)).toBeCloseTo(projection.totalInterest);
});

it('counts years from the start month', () => {
  expect(createTestSchedule().createYearlyRows()[0].label).toBe('Jul 2027 to Jun 2028');
});

it('converts balances, but not flows, to today’s money', () => {
  const { values } = createTestSchedule(true).createTotalRow();

  expect(values.netWorth).toBeCloseTo(projection.endNetWorth / 1.025 ** 25);
  expect(values.interest).toBeCloseTo(projection.totalInterest);
});

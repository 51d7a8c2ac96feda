import { fixedRateScenario } from '../../test/fixtures/resultScenarios';
import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { deriveScenarioInputs } from '../scenario/inputs';
import { createSensitivityAxes } from './sensitivityAxes';

const listRates = ({ columns }) => columns.map((column) => column.ratePct);

it.each(['taxRate', 'loanRate'])('keeps the entered inputs in the own cell of the %s axis', (columnAxis) => {
  const { columns, returnsPct, ownCell } = createSensitivityAxes(familyHome, columnAxis, 5);

  expect(columns[ownCell.columnIndex].inputs).toEqual(deriveScenarioInputs(familyHome));
  expect(returnsPct[ownCell.rowIndex]).toBe(8);
});

it('derives the gains rate of each column from its tax band', () => {
  const { columns } = createSensitivityAxes(fixedRateScenario, 'taxRate', 3);

  expect(columns.map(({ inputs: { tax } }) => [tax.marginalRatePct, tax.capitalGainsRatePct])).toEqual([
    [20, 18],
    [40, 24],
    [45, 24],
  ]);
});

it('steps around a typed tax rate, within the input limits', () => {
  const content = createContent({ tax: { bandId: null, marginalRatePct: 68 } });

  expect(listRates(createSensitivityAxes(content, 'taxRate', 5))).toEqual([48, 53, 58, 63, 68]);
});

it('has no negative loan rate', () => {
  const content = createContent({ loan: { annualRatePct: 0.5 } });

  expect(listRates(createSensitivityAxes(content, 'loanRate', 5))).toEqual([0.5, 1.5, 2.5, 3.5, 4.5]);
});

it('moves later rate changes with the loan rate', () => {
  const { columns } = createSensitivityAxes(fixedRateScenario, 'loanRate', 3);

  expect(columns[2].inputs.loan.rateChanges[0].annualRatePct).toBeCloseTo(7.5);
});

it('has no return that the income yield would make invalid', () => {
  const content = createContent({ investment: { expectedReturnPct: 1, incomeYieldPct: 20 } });

  expect(createSensitivityAxes(content, 'taxRate', 5).returnsPct).toEqual([0, 1, 2, 3, 4, 5, 6]);
});
